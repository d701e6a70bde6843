import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { usePhotoUriQuery } from '../../../services/photos';
import { AppText, Icon } from '../../../shared/components';
import { space } from '../../../theme';

interface PhotoImageProps {
  id: string;
  fit: 'cover' | 'contain';
}

// A photo follows its report by seconds or hours, and no event tells of its coming.
const ASK_AGAIN_MS = 5_000;

/** Fills its parent with the photo, or with why it cannot be shown yet. */
export function PhotoImage({ id, fit }: PhotoImageProps): ReactElement {
  const { t } = useTranslation();
  const { currentData: uri, error, isError, refetch } = usePhotoUriQuery(id);
  useEffect(() => {
    const timer = isError ? setInterval(refetch, ASK_AGAIN_MS) : undefined;
    return () => clearInterval(timer);
  }, [isError, refetch]);

  if (uri) {
    return <Image source={{ uri }} resizeMode={fit} style={styles.fill} />;
  }
  const isAwaited = error === 'not_found';
  return (
    <View style={[styles.fill, styles.centred]}>
      {error ? (
        <>
          <Icon name={isAwaited ? 'time-outline' : 'cloud-offline-outline'} />
          <AppText variant="micro" style={styles.words}>
            {t(`photos.missing.${isAwaited ? 'unsent' : 'offline'}`)}
          </AppText>
        </>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
  },
  words: { textAlign: 'center' },
});
