import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../../i18n';
import { AppText, IconButton, Overlay } from '../../../shared/components';
import { corners, space, themedStyles } from '../../../theme';
import { PhotoImage } from './PhotoImage';

interface PhotoViewerProps {
  visible: boolean;
  ids: readonly string[];
  index: number;
  onTurn(index: number): void;
  onClose(): void;
}

export function PhotoViewer({
  visible,
  ids,
  index,
  onTurn,
  onClose,
}: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const total = ids.length;
  const title = t('photos.numbered', { number: index + 1, total });
  return (
    <Overlay
      visible={visible}
      label={title}
      placement="centre"
      onClose={onClose}
    >
      <View style={[styles.viewer, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <AppText
            role="heading"
            aria-level={2}
            variant="subheading"
            style={styles.title}
          >
            {title}
          </AppText>
          {total > 1 && (
            <>
              <IconButton
                icon="chevron-back"
                label={t('photos.previous')}
                onPress={() => onTurn((index + total - 1) % total)}
              />
              <IconButton
                icon="chevron-forward"
                label={t('photos.next')}
                onPress={() => onTurn((index + 1) % total)}
              />
            </>
          )}
          <IconButton
            icon="close"
            label={t('common.dismiss')}
            onPress={onClose}
          />
        </View>
        <PhotoImage id={ids[index]} fit="contain" />
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  viewer: {
    flex: 1,
    width: '100%',
    borderTopStartRadius: corners.sheet,
    borderTopEndRadius: corners.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingStart: space.xl,
  },
  title: { flex: 1 },
}));
