import { useNavigation } from '@react-navigation/native';
import { metresBetween, normalStatusOf } from '@waterops/domain';
import type { Asset, AssetStatus, Point } from '@waterops/domain';
import { useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { joinFacts, useTranslation } from '../../../i18n';
import {
  assetIcons,
  Badge,
  IconButton,
  ListRow,
  Panel,
  statusIcons,
  WrapRow,
} from '../../../shared/components';
import { space, statusTones, themedStyles } from '../../../theme';
import { lengthText } from '../../map';
import { MapLinkContext } from '../mapLink';

interface AssetCardProps {
  asset: Asset;
  /** In place of the map's, where a job knows better. */
  status?: AssetStatus;
  /** Where its distance is measured from. */
  from?: Point;
  /** Its place in a list that has an order. */
  number?: number;
  marks?: ReactNode;
  buttons?: ReactNode;
}

/** A listed valve or well. It leads to Asset Detail, and to the map if there is one beside it. */
export function AssetCard({
  asset,
  status = asset.status,
  from,
  number,
  marks,
  buttons,
}: AssetCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const map = useContext(MapLinkContext);
  const { id, code, name } = asset;
  const isFound = map?.foundId === id;
  return (
    <View
      ref={view => {
        map?.rows.set(id, view);
      }}
      collapsable={false}
      testID="isolation-row"
    >
      <Panel flush style={isFound && styles.found}>
        <View style={styles.main}>
          <View style={styles.fill}>
            <ListRow
              bare
              icon={assetIcons[asset.type]}
              tone={statusTones[status]}
              title={joinFacts(number?.toString(), code)}
              badge={
                <Badge
                  label={t(`common.status.${status}`)}
                  tone={statusTones[status]}
                  icon={statusIcons[status]}
                />
              }
              meta={joinFacts(
                from && lengthText(t, metresBetween(from, asset)),
                name !== code && name,
                normalStatusOf(asset) === 'closed' &&
                  t('common.normally.closed'),
              )}
              onPress={() =>
                navigation.navigate('AssetDetail', { assetId: id })
              }
            >
              {marks}
            </ListRow>
          </View>
          {map && (
            <IconButton
              icon="map-outline"
              label={t('isolation.showAsset', { code })}
              onPress={() => map.show(asset)}
              style={styles.locate}
            />
          )}
        </View>
        {buttons ? <WrapRow style={styles.buttons}>{buttons}</WrapRow> : null}
      </Panel>
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  found: {
    borderColor: tones.brand.base,
    boxShadow: `0 0 0 2px ${tones.brand.base}`,
  },
  main: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
  locate: { marginTop: space.sm, marginEnd: space.xs },
  buttons: { padding: space.xs, borderTopWidth: 1, borderColor: colors.rule },
}));
