import type { Check } from '@waterops/domain';
import type { ReactElement } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import type { Shown } from '../../../services/database';
import {
  AppText,
  ListRow,
  Section,
  UnsentBadge,
} from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { useNames } from '../../reports';
import { conditionLooks } from '../conditionLooks';

interface RecentChecksProps {
  checks: readonly Shown<Check>[];
}

export function RecentChecks({ checks }: RecentChecksProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  return (
    <Section title={t('checks.recent')}>
      {checks.map(({ id, condition, turns, note, ...check }) => (
        <ListRow
          key={id}
          testID="asset-check"
          {...conditionLooks[condition]}
          title={joinFacts(
            t(`common.condition.${condition}`),
            turns !== null && t('common.turns', { count: turns }),
          )}
          meta={joinFacts(
            format.dateTime(check.createdAt),
            names.person(check.createdBy),
          )}
          badge={<UnsentBadge unsent={check.unsent} />}
        >
          {note && <AppText>{note}</AppText>}
        </ListRow>
      ))}
      {checks.length === 0 && (
        <AppText tone="muted">{t('checks.none')}</AppText>
      )}
    </Section>
  );
}
