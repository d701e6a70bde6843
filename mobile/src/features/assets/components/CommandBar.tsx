import { commandBlock, statusAfter } from '@waterops/domain';
import type { Actor, Asset, CommandAction } from '@waterops/domain';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { PushButton, statusIcons } from '../../../shared/components';
import { space, statusTones, themedStyles } from '../../../theme';

interface CommandBarProps {
  user: Actor;
  asset: Asset;
  actions: readonly CommandAction[];
  onPress(action: CommandAction): void;
}

/** Each action keeps its place whatever the status, a thumb's width from its opposite. */
export function CommandBar({
  user,
  asset,
  actions,
  onPress,
}: CommandBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {actions.map((action, place) => {
        const status = statusAfter[action];
        const isBlocked = commandBlock(user, asset, action) !== undefined;
        return (
          <Fragment key={action}>
            {place > 0 && <View style={styles.divider} />}
            <PushButton
              large
              variant={isBlocked ? 'tinted' : 'solid'}
              tone={isBlocked ? 'neutral' : statusTones[status]}
              icon={statusIcons[status]}
              label={t(`common.action.${action}`)}
              onPress={() => onPress(action)}
              style={styles.button}
            />
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: space.xxl },
  button: { flex: 1 },
  divider: { width: 1, marginVertical: space.sm, backgroundColor: colors.rule },
}));
