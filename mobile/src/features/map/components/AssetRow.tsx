import { isOffNormal, normalStatusOf, valveKindOf } from '@waterops/domain';
import type { Asset } from '@waterops/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinFacts, useTranslation } from '../../../i18n';
import type { Shown } from '../../../services/database';
import { markerImageOf } from '../../../services/map';
import { AppText, Touchable } from '../../../shared/components';
import { space } from '../../../theme';
import { MarkerIcon } from './MarkerIcon';

interface AssetRowProps {
  asset: Shown<Asset>;
  onPress(): void;
  /** More lines beneath the facts. */
  children?: ReactNode;
}

export function AssetRow({
  asset,
  onPress,
  children,
}: AssetRowProps): ReactElement {
  const { t } = useTranslation();
  const kind = valveKindOf(asset);
  const normal = isOffNormal(asset) && normalStatusOf(asset);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <MarkerIcon
        image={markerImageOf(asset)}
        ringed={asset.underMaintenance}
      />
      <View style={styles.text}>
        <View style={styles.title}>
          <AppText variant="strong" ltr>
            {asset.code}
          </AppText>
          {asset.name !== asset.code && (
            <AppText numberOfLines={1} style={styles.name}>
              {asset.name}
            </AppText>
          )}
        </View>
        <AppText variant="caption" tone="muted">
          {joinFacts(
            kind && kind !== 'shutoff'
              ? t(`common.valveKind.${kind}`)
              : !normal && t(`common.type.${asset.type}`),
            t(`common.status.${asset.status}`),
            normal && t(`common.normally.${normal}`),
            asset.underMaintenance && t('common.underMaintenance'),
            asset.unsent && t(`common.unsent.${asset.unsent}`),
          )}
        </AppText>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
  title: { flexDirection: 'row', gap: space.sm },
  name: { flex: 1 },
});
