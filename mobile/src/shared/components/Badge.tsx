import type { AssetStatus, AssetType, CommandState } from '@waterops/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { corners, space, useTheme } from '../../theme';
import type { Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** In place of the dot. */
  icon?: IconName;
  testID?: string;
}

export const assetIcons: Record<AssetType | 'waterLine', IconName> = {
  valve: 'valve',
  well: 'water',
  waterLine: 'analytics-outline',
};

export const statusIcons: Record<AssetStatus, IconName> = {
  open: 'checkmark-circle',
  closed: 'close-circle',
  running: 'play-circle',
  stopped: 'stop-circle',
  unknown: 'help-circle',
};

const commandLooks: Record<CommandState, { tone: Tone; icon: IconName }> = {
  queued: { tone: 'brand', icon: 'time-outline' },
  sent: { tone: 'brand', icon: 'cloud-upload-outline' },
  accepted: { tone: 'success', icon: 'checkmark' },
  rejected: { tone: 'danger', icon: 'ban' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};

export function Badge({
  label,
  tone = 'neutral',
  icon,
  testID,
}: BadgeProps): ReactElement {
  const { base, tint, ink } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]} testID={testID}>
      {icon ? (
        <Icon name={icon} size={15} color={ink} />
      ) : (
        <View style={[styles.dot, { backgroundColor: base }]} />
      )}
      <AppText variant="label" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function CommandStateBadge({
  state,
}: {
  state: CommandState;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge label={t(`common.commandState.${state}`)} {...commandLooks[state]} />
  );
}

/** Marks a record that the server has not accepted yet, and is absent otherwise. */
export function UnsentBadge({
  unsent,
}: {
  unsent: 'pending' | 'failed' | null;
}): ReactElement | null {
  const { t } = useTranslation();
  return (
    unsent && (
      <Badge
        label={t(`common.unsent.${unsent}`)}
        {...commandLooks[unsent === 'pending' ? 'queued' : 'failed']}
      />
    )
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: space.sm + 2,
    paddingVertical: 3,
    borderRadius: corners.pill,
  },
  dot: { width: 8, height: 8, borderRadius: corners.pill },
  label: { flexShrink: 1 },
});
