import type { Asset } from '@waterops/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinFacts, useTranslation } from '../../../i18n';
import type { Shown } from '../../../services/database';
import {
  AppText,
  Card,
  IconTile,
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

/** The status by colour, shape and word, large enough to read at arm's length. */
export function StatusCard({ asset }: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const format = useFormat();
  const names = useNames();
  const { status, statusAt, statusBy } = asset;
  const tone = asset.retired ? 'neutral' : statusTones[status];
  const edge = tones[asset.underMaintenance ? 'warning' : tone];
  return (
    <Card
      testID="asset-status"
      aria-live="polite"
      style={[
        styles.card,
        asset.underMaintenance && styles.ringed,
        { backgroundColor: tones[tone].tint, borderColor: edge.base },
      ]}
    >
      <IconTile icon={statusIcons[status]} tone={tone} size={64} round solid />
      <View style={styles.text}>
        <WrapRow>
          <AppText variant="title" tone={tone} style={styles.word}>
            {t(`common.status.${status}`)}
          </AppText>
          <View>
            <UnsentBadge unsent={asset.unsent} />
          </View>
        </WrapRow>
        <AppText variant="caption" tone={tone}>
          {statusAt && statusBy
            ? joinFacts(format.age(statusAt), names.person(statusBy))
            : t('assets.noStatusChange')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  ringed: { borderWidth: 4, padding: space.lg - 3 },
  text: { flex: 1 },
  word: { fontSize: 28, lineHeight: 42 },
});
