import { useNavigation } from '@react-navigation/native';
import {
  actionsOffered,
  can,
  commandToVerify,
  coversZone,
  reportRefusal,
} from '@waterops/domain';
import type {
  Actor,
  Asset,
  Check,
  Command,
  CommandAction,
  Report,
} from '@waterops/domain';
import { useTranslation } from '../../../i18n';
import type { Shown } from '../../../services/database';
import { useUser } from '../../../services/state';
import { useToast } from '../../../shared/components';

export interface AssetRecords {
  asset: Shown<Asset>;
  openReports: Shown<Report>[];
  hasMoreReports: boolean;
  commands: Command[];
  /** The user's latest command that the server has not answered, however old. */
  lastUnsent: Command | undefined;
  checks: Shown<Check>[];
}

interface AssetDetail {
  user: Actor;
  actions: readonly CommandAction[];
  /** A refused command that may have been carried out all the same. */
  toVerify: Command | undefined;
  /** The user's unsent command, if the status shown is a colleague's later change. */
  overtaken: Command | undefined;
  canEdit: boolean;
  newReport(): void;
  edit(): void;
  showOnMap(): void;
}

export function useAssetDetail({
  asset,
  commands,
  lastUnsent,
}: AssetRecords): AssetDetail {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const user = useUser();
  const assetId = asset.id;

  return {
    user,
    actions: actionsOffered(user, asset.type),
    toVerify: asset.retired ? undefined : commandToVerify(asset, commands),
    overtaken: asset.statusBy === user.id ? undefined : lastUnsent,
    canEdit: can(user, 'editNetwork') && !asset.retired,
    newReport: () => {
      const refusal = reportRefusal(user, asset);
      if (refusal) {
        toast(t(`common.block.${refusal}`), 'warning');
      } else {
        navigation.navigate('ReportForm', { assetId });
      }
    },
    edit: () => {
      if (coversZone(user, asset.zoneId)) {
        navigation.navigate('AssetForm', { target: 'asset', id: assetId });
      } else {
        toast(t('common.block.zone'), 'warning');
      }
    },
    showOnMap: () =>
      navigation.navigate(
        'Tabs',
        { screen: 'Map', params: { assetId } },
        { pop: true },
      ),
  };
}
