import { isOffNormal } from '@waterops/domain';
import type { Asset } from '@waterops/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinFacts, useTranslation } from '../../../i18n';
import type { Shown } from '../../../services/database';
import {
  AppText,
  Badge,
  Icon,
  Panel,
  statusIcons,
  UnsentBadge,
  WrapRow,
} from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { space, statusTones, useTheme } from '../../../theme';
import { useNames } from '../../reports';

interface StatusCardProps {
  asset: Shown<Asset>;
}

/** The status by colour, shape and word, bold enough that no button below is taken for it. */
export function StatusCard({ asset }: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const format = useFormat();
  const names = useNames();
  const { status, statusAt, statusBy } = asset;
  const { base, onBase } =
    tones[asset.retired ? 'neutral' : statusTones[status]];
  const edge = asset.underMaintenance ? tones.warning.base : base;
  return (
    <Panel
      testID="asset-status"
      aria-live="polite"
      style={[styles.card, { backgroundColor: base, borderColor: edge }]}
    >
      <Icon name={statusIcons[status]} size={64} color={onBase} />
      <View style={styles.text}>
        <WrapRow>
          <AppText variant="title" style={[styles.word, { color: onBase }]}>
            {t(`common.status.${status}`)}
          </AppText>
          <View>
            <UnsentBadge unsent={asset.unsent} />
          </View>
          {isOffNormal(asset) && !asset.retired && (
            <View style={styles.badge}>
              <Badge
                tone="warning"
                icon="swap-horizontal"
                label={t('common.offNormal')}
              />
            </View>
          )}
        </WrapRow>
        <AppText variant="label" style={{ color: onBase }}>
          {statusAt && statusBy
            ? joinFacts(format.age(statusAt), names.person(statusBy))
            : t('assets.noStatusChange')}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 5,
  },
  text: { flex: 1 },
  badge: { maxWidth: '100%' },
  word: { fontSize: 28, lineHeight: 42 },
});
