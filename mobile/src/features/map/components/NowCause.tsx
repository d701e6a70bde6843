import type { ReactElement } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import type { NowEntry } from '../../../services/database/map';
import { AppText } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { useNames } from '../../reports';

interface NowCauseProps {
  entry: NowEntry;
}

/** Since when, by whom and why. */
export function NowCause({
  entry: { since, by, note },
}: NowCauseProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  return (
    <>
      <AppText variant="label">
        {since
          ? joinFacts(format.age(since), by && names.person(by))
          : t('now.sinceUnknown')}
      </AppText>
      {note ? (
        <AppText variant="caption" numberOfLines={3}>
          {note}
        </AppText>
      ) : null}
    </>
  );
}
