import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import type { Basemap } from '../../../services/basemap';
import {
  AppText,
  IconButton,
  Notice,
  PushButton,
} from '../../../shared/components';
import { corners, shadows, sizes, space, themedStyles } from '../../../theme';

interface MapFurnitureProps {
  basemap: Basemap | undefined;
  controls: ReactNode;
  children: ReactNode;
  onZoom?(step: number): void;
  /** Present when the network could not be read. */
  onRetry?(): void;
}

/** What stands along the bottom of every map: notices, buttons and the attribution. */
export function MapFurniture({
  basemap,
  controls,
  children,
  onZoom,
  onRetry,
}: MapFurnitureProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.edge}>
      <View style={styles.row}>
        <View style={styles.messages}>
          {onRetry && (
            <Notice tone="danger" title={t('common.loadFailed.title')}>
              <PushButton
                tone="danger"
                label={t('common.retry')}
                onPress={onRetry}
              />
            </Notice>
          )}
          {children}
        </View>
        <View style={styles.buttons}>
          {controls}
          {onZoom && (
            <View style={styles.zoom}>
              <IconButton
                icon="add"
                label={t('map.zoomIn')}
                onPress={() => onZoom(1)}
              />
              <View style={styles.rule} />
              <IconButton
                icon="remove"
                label={t('map.zoomOut')}
                onPress={() => onZoom(-1)}
              />
            </View>
          )}
        </View>
      </View>
      {basemap?.attribution ? (
        <AppText variant="micro" tone="muted" style={styles.attribution}>
          {basemap.attribution}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors, isDark }) => ({
  edge: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.md,
    padding: space.md,
    pointerEvents: 'box-none',
  },
  messages: {
    flex: 1,
    maxWidth: sizes.dialogWidth,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  buttons: { alignItems: 'center', gap: space.sm, pointerEvents: 'box-none' },
  zoom: {
    borderWidth: 1,
    borderColor: isDark ? colors.outline : colors.rule,
    borderRadius: corners.pill,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  rule: { height: 1, marginHorizontal: space.md, backgroundColor: colors.rule },
  attribution: {
    alignSelf: 'flex-end',
    paddingHorizontal: space.sm,
    borderTopStartRadius: corners.small,
    backgroundColor: colors.surface,
  },
}));
