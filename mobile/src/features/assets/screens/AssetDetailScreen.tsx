import { useRoute } from '@react-navigation/native';
import type { RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { StackRoutes } from '../../../shared/routes';
import { AssetDetailPanel } from '../components/AssetDetailPanel';

export function AssetDetailScreen(): ReactElement {
  const { params } = useRoute<RouteProp<StackRoutes, 'AssetDetail'>>();
  return <AssetDetailPanel assetId={params.assetId} style={styles.screen} />;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
