import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, space } from '../../theme';
import type { Tone } from '../../theme';
import { AppText } from './AppText';
import { Panel } from './Panel';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { WrapRow } from './Row';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  meta?: string;
  icon?: IconName;
  tone?: Tone;
  /** At the end of the row, in place of a pressable row's chevron. */
  trailing?: ReactNode;
  /** Beside the title, leaving the lines below their full width. It too replaces the chevron. */
  badge?: ReactNode;
  /** Under the meta line: badges or more text. */
  children?: ReactNode;
  onPress?(): void;
  /** Without a card of its own, for use inside a `Panel flush` or a `Sheet`. */
  bare?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  meta,
  icon,
  tone,
  trailing,
  badge,
  children,
  onPress,
  bare,
  testID,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && (
        <View style={children ? styles.top : null}>
          <IconTile icon={icon} tone={tone} />
        </View>
      )}
      <View style={styles.text}>
        <WrapRow style={styles.titleLine}>
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          {badge}
        </WrapRow>
        {meta ? (
          <AppText variant="caption" tone="muted">
            {meta}
          </AppText>
        ) : null}
        {children ? <View style={styles.more}>{children}</View> : null}
      </View>
      {trailing ??
        (onPress && !badge && <Icon name="chevron-forward" size={18} />)}
    </>
  );
  const row = onPress ? (
    <Touchable onPress={onPress} style={styles.row} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} testID={testID}>
      {content}
    </View>
  );
  return bare ? row : <Panel flush>{row}</Panel>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: corners.card,
  },
  top: { alignSelf: 'flex-start' },
  text: { flex: 1 },
  titleLine: { justifyContent: 'space-between', rowGap: 0 },
  title: { flexShrink: 1 },
  more: { marginTop: space.sm, gap: space.sm },
});
