import { commandRefusal } from '@waterops/domain';
import type { Point } from '@waterops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinFacts, useTranslation } from '../../../i18n';
import { useStaffQuery, useUser } from '../../../services/state';
import {
  AppText,
  assetIcons,
  Badge,
  Button,
  Card,
  IconButton,
  ListRow,
  statusIcons,
  UnsentBadge,
  WrapRow,
} from '../../../shared/components';
import { space, statusTones, themedStyles } from '../../../theme';
import { lengthText } from '../../map';
import { isDone, whoCan } from '../checklist';
import type { Entry } from '../checklist';
import type { IsolationModel } from '../hooks/useIsolation';

interface EntryRowProps {
  entry: Entry;
  model: IsolationModel;
  onShow(spot: Point): void;
}

const MOST_NAMES = 3;

function WhoCan({ entry }: Pick<EntryRowProps, 'entry'>): ReactElement | null {
  const { t } = useTranslation();
  const { data: staff } = useStaffQuery();
  if (!staff) {
    return null;
  }
  const names = whoCan(staff, entry).map(({ fullName }) => fullName);
  const more = names.length - MOST_NAMES;
  return (
    <AppText variant="caption">
      {names.length === 0
        ? t('isolation.noOneCan')
        : `${t('isolation.whoCan')} ${joinFacts(...names.slice(0, MOST_NAMES), more > 0 && t('isolation.morePeople', { number: more }))}`}
    </AppText>
  );
}

export function EntryRow({
  entry,
  model,
  onShow,
}: EntryRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const user = useUser();
  const { asset, action, group, before, alsoFor } = entry;
  const { code, status } = asset;
  const isStuck = group === 'stuck';
  const refusal = isDone(entry)
    ? undefined
    : commandRefusal(user, asset, action);
  const mayBeStuck = group === 'valves' && action === 'close' && !isDone(entry);
  const stuckLabel = t(
    isStuck ? 'isolation.canClose' : 'isolation.cannotClose',
  );
  const isMarked = entry.wasOff || (before === 'unknown' && status !== before);

  return (
    <Card flush testID="isolation-row">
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
            onPress={() => model.operation.begin(asset, action)}
          >
            {(asset.unsent || isMarked || refusal || alsoFor.length > 0) && (
              <>
                <WrapRow>
                  <UnsentBadge unsent={asset.unsent} />
                  {isMarked && (
                    <Badge
                      icon="flag"
                      tone={entry.wasOff ? 'warning' : 'neutral'}
                      label={t(
                        `isolation.before.${entry.wasOff ? asset.type : 'unknown'}`,
                      )}
                    />
                  )}
                  {refusal && (
                    <Badge
                      icon="lock-closed"
                      tone="warning"
                      label={t(`common.block.${refusal}`)}
                    />
                  )}
                  {[...new Set(alsoFor)].map(lineCode => (
                    <Badge
                      key={lineCode}
                      icon="git-merge-outline"
                      label={t('isolation.alsoFor', { code: lineCode })}
                    />
                  ))}
                </WrapRow>
                {refusal && <WhoCan entry={entry} />}
              </>
            )}
          </ListRow>
        </View>
        <IconButton
          icon="locate-outline"
          label={t('isolation.showAsset', { code })}
          onPress={() => onShow(asset)}
          style={styles.locate}
        />
      </View>
      {(mayBeStuck || isStuck) && (
        <View style={styles.stuck}>
          <Button
            variant="plain"
            label={stuckLabel}
            aria-label={joinFacts(stuckLabel, code)}
            onPress={() => model.markStuck(asset.id, !isStuck)}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  main: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
  locate: { marginTop: space.sm, marginEnd: space.xs },
  stuck: { borderTopWidth: 1, borderColor: colors.rule },
}));
