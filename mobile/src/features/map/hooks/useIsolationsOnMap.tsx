import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../i18n';
import { startIsolation } from '../../../services/isolation';
import type { MapAddOn } from '../addOns';
import { floatingPill } from '../components/MapFooter';
import { SavedIsolations } from '../components/SavedIsolations';
import { useIsolationSave } from './useIsolationSave';

export function useIsolationsOnMap(): MapAddOn {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useIsolationSave();
  return {
    footer: <SavedIsolations buttonStyle={floatingPill} />,
    lineActions: ({ line, at }) => [
      {
        label: t('isolation.start'),
        icon: 'valve',
        isMain: true,
        onPress: async () => {
          const isolationId = await save(
            startIsolation({ lineId: line.id, lineCode: line.code, at }),
          );
          if (isolationId) {
            navigation.navigate('Isolation', { isolationId });
          }
        },
      },
    ],
  };
}
