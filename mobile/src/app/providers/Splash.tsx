import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { IconTile } from '../../shared/components';

export function Splash(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.splash}
    >
      <IconTile icon="valve" size={80} round solid />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
