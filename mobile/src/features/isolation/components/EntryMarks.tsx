import type { Refusal } from '@waterops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { useStaffQuery } from '../../../services/state';
import {
  AppText,
  Badge,
  UnsentBadge,
  WrapRow,
} from '../../../shared/components';
import { whoCan } from '../checklist';
import type { Entry } from '../checklist';

interface EntryMarksProps {
  entry: Entry;
  /** Why this user may not operate it. */
  refusal: Refusal | undefined;
}

const MOST_NAMES = 3;

function beforeMark({
  asset,
  before,
  wasOff,
}: Entry): 'valve' | 'well' | 'unknown' | false {
  return wasOff
    ? asset.type
    : before === 'unknown' && asset.status !== before && before;
}

export function hasMarks({ entry, refusal }: EntryMarksProps): boolean {
  return Boolean(
    entry.asset.unsent || beforeMark(entry) || refusal || entry.alsoFor.length,
  );
}

/** A name to a line, since one that wraps inside text of the other direction falls apart. */
function WhoCan({
  entry,
}: Pick<EntryMarksProps, 'entry'>): ReactElement | null {
  const { t } = useTranslation();
  const { data: staff } = useStaffQuery();
  if (!staff) {
    return null;
  }
  const people = whoCan(staff, entry);
  const more = people.length - MOST_NAMES;
  return (
    <View>
      <AppText variant="caption" tone="muted">
        {t(people.length > 0 ? 'isolation.whoCan' : 'isolation.noOneCan')}
      </AppText>
      {people.slice(0, MOST_NAMES).map(({ id, fullName }) => (
        <AppText key={id} variant="label">
          {fullName}
        </AppText>
      ))}
      {more > 0 && (
        <AppText variant="caption" tone="muted">
          {t('isolation.morePeople', { number: more })}
        </AppText>
      )}
    </View>
  );
}

export function EntryMarks({ entry, refusal }: EntryMarksProps): ReactElement {
  const { t } = useTranslation();
  const before = beforeMark(entry);
  return (
    <>
      <WrapRow>
        <UnsentBadge unsent={entry.asset.unsent} />
        {before && (
          <Badge
            icon="flag"
            tone={entry.wasOff ? 'warning' : 'neutral'}
            label={t(`isolation.before.${before}`)}
          />
        )}
        {refusal && (
          <Badge
            icon="lock-closed"
            tone="warning"
            label={t(`common.block.${refusal}`)}
          />
        )}
        {[...new Set(entry.alsoFor)].map(code => (
          <Badge
            key={code}
            icon="git-merge-outline"
            label={t('isolation.alsoFor', { code })}
          />
        ))}
      </WrapRow>
      {refusal && <WhoCan entry={entry} />}
    </>
  );
}
