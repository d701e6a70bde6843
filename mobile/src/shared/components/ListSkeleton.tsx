import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { corners, space, themedStyles } from '../../theme';
import { Panel } from './Panel';

export function ListSkeleton({ rows = 4 }: { rows?: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {Array.from({ length: rows }, (_, row) => (
        <Panel key={row} flush style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.short]} />
          </View>
        </Panel>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  list: { gap: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  tile: {
    width: 40,
    height: 40,
    borderRadius: corners.control,
    backgroundColor: tones.neutral.tint,
  },
  lines: { flex: 1, gap: space.sm },
  line: {
    width: '70%',
    height: 12,
    borderRadius: corners.small,
    backgroundColor: tones.neutral.tint,
  },
  short: { width: '40%' },
}));
