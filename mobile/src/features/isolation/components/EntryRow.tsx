import { commandRefusal, statusAfter } from '@waterops/domain';
import type { Point } from '@waterops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinFacts, useTranslation } from '../../../i18n';
import { useUser } from '../../../services/state';
import {
  assetIcons,
  Badge,
  IconButton,
  ListRow,
  Panel,
  PushButton,
  statusIcons,
  WrapRow,
} from '../../../shared/components';
import { space, statusTones, themedStyles } from '../../../theme';
import { lengthText } from '../../map';
import { isDone, isDue } from '../checklist';
import type { Entry } from '../checklist';
import type { IsolationModel } from '../hooks/useIsolation';
import { EntryMarks, hasMarks } from './EntryMarks';

interface EntryRowProps {
  entry: Entry;
  model: IsolationModel;
  onShow(spot: Point): void;
}

export function EntryRow({
  entry,
  model,
  onShow,
}: EntryRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const user = useUser();
  const { asset, action, group } = entry;
  const { code, status } = asset;
  const refusal = isDone(entry)
    ? undefined
    : commandRefusal(user, asset, action);
  const operate = (): void => model.operation.begin(asset, action);
  const offersAction = isDue(entry) && !refusal;
  const isStuck = group === 'stuck';
  const offersStuck = action === 'close' && (isStuck || group === 'valves');
  const fault = isDone(entry) ? 'letsWaterBy' : 'cannotClose';
  const stuckLabel = t(`isolation.${isStuck ? 'canClose' : fault}`);

  return (
    <Panel flush testID="isolation-row">
      <View style={styles.main}>
        <View style={styles.fill}>
          <ListRow
            bare
            icon={assetIcons[asset.type]}
            tone={statusTones[status]}
            title={code}
            badge={
              <Badge
                label={t(`common.status.${status}`)}
                tone={statusTones[status]}
                icon={statusIcons[status]}
              />
            }
            meta={joinFacts(
              lengthText(t, entry.metres),
              asset.name !== code && asset.name,
            )}
            onPress={operate}
          >
            {hasMarks({ entry, refusal }) && (
              <EntryMarks entry={entry} refusal={refusal} />
            )}
          </ListRow>
        </View>
        <IconButton
          icon="map-outline"
          label={t('isolation.showAsset', { code })}
          onPress={() => onShow(asset)}
          style={styles.locate}
        />
      </View>
      {(offersStuck || offersAction) && (
        <WrapRow style={styles.actions}>
          {offersStuck && (
            <PushButton
              variant="plain"
              label={stuckLabel}
              aria-label={joinFacts(stuckLabel, code)}
              onPress={() => model.markStuck(asset.id, !isStuck)}
              style={styles.stuck}
            />
          )}
          {offersAction && (
            <PushButton
              tone={statusTones[statusAfter[action]]}
              label={t(`common.action.${action}`)}
              aria-label={joinFacts(t(`common.action.${action}`), code)}
              onPress={operate}
              style={styles.operate}
            />
          )}
        </WrapRow>
      )}
    </Panel>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  main: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
  locate: { marginTop: space.sm, marginEnd: space.xs },
  actions: { padding: space.xs, borderTopWidth: 1, borderColor: colors.rule },
  stuck: { paddingHorizontal: space.sm },
  operate: { minWidth: 104, marginStart: 'auto' },
}));
