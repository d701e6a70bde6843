import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { useUnsentPhotosQuery } from '../../../services/photos';
import {
  IconButton,
  Touchable,
  UnsentBadge,
  WrapRow,
} from '../../../shared/components';
import { corners, space, themedStyles } from '../../../theme';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

interface PhotoStripProps {
  ids: readonly string[];
  /** Given in a form. */
  onRemove?(id: string): void;
}

const TILE = 96;

export function PhotoStrip({
  ids,
  onRemove,
}: PhotoStripProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const total = ids.length;
  const { data: unsent = [] } = useUnsentPhotosQuery(undefined, {
    skip: total === 0,
  });
  const [viewer, setViewer] = useState({ visible: false, index: 0 });
  const view = (index: number): void => setViewer({ visible: true, index });

  return total === 0 ? null : (
    <WrapRow style={styles.strip}>
      {ids.map((id, index) => (
        <View key={id} style={styles.photo}>
          <Touchable
            aria-label={t('photos.numbered', { number: index + 1, total })}
            onPress={() => view(index)}
            style={styles.tile}
          >
            <PhotoImage id={id} fit="cover" />
          </Touchable>
          {onRemove ? (
            <IconButton
              icon="trash-outline"
              tone="danger"
              label={t('photos.remove', { number: index + 1 })}
              onPress={() => onRemove(id)}
            />
          ) : (
            <UnsentBadge unsent={unsent.includes(id) ? 'pending' : null} />
          )}
        </View>
      ))}
      <PhotoViewer
        ids={ids}
        visible={viewer.visible}
        index={Math.min(viewer.index, total - 1)}
        onTurn={view}
        onClose={() => setViewer({ ...viewer, visible: false })}
      />
    </WrapRow>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  strip: { alignItems: 'flex-start', paddingVertical: space.xs },
  photo: { gap: space.xs },
  tile: {
    width: TILE,
    height: TILE,
    overflow: 'hidden',
    borderRadius: corners.control,
    backgroundColor: tones.neutral.tint,
  },
}));
