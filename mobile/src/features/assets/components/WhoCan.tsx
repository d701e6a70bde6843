import { commandRefusal, roles } from '@waterops/domain';
import type { Asset, CommandAction } from '@waterops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { useStaffQuery } from '../../../services/state';
import { AppText } from '../../../shared/components';

interface WhoCanProps {
  asset: Asset;
  action: CommandAction;
  /** In place of "Who can:". */
  heading?: string;
}

const MOST_NAMES = 3;

/**
 * Those whom the rules allow an action, the most junior first. Each name has a
 * line, since one that wraps inside text of the other direction falls apart.
 */
export function WhoCan({
  asset,
  action,
  heading,
}: WhoCanProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: staff } = useStaffQuery();
  if (!staff) {
    return null;
  }
  const people = staff
    .filter(member => member.active && !commandRefusal(member, asset, action))
    .sort((a, b) => roles.indexOf(a.role) - roles.indexOf(b.role));
  const more = people.length - MOST_NAMES;
  return (
    <View>
      <AppText variant="caption">
        {people.length > 0
          ? (heading ?? t('assets.whoCan.title'))
          : t('assets.whoCan.noOne')}
      </AppText>
      {people.slice(0, MOST_NAMES).map(({ id, fullName }) => (
        <AppText key={id} variant="label">
          {fullName}
        </AppText>
      ))}
      {more > 0 && (
        <AppText variant="caption">
          {t('assets.whoCan.more', { number: more })}
        </AppText>
      )}
    </View>
  );
}
