import { assetTypes, statusesOf } from '@waterops/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { lineClasses, markerImageOf } from '../../../services/map';
import { AppText, Section, Sheet } from '../../../shared/components';
import { corners, space, themedStyles } from '../../../theme';
import { MarkerIcon } from './MarkerIcon';

interface LegendSheetProps {
  visible: boolean;
  onClose(): void;
}

interface EntryProps {
  label: string;
  children: ReactNode;
}

const [, medium, wide] = lineClasses;

function Entry({ label, children }: EntryProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.entry}>
      <View aria-hidden style={styles.sample}>
        {children}
      </View>
      <AppText style={styles.label}>{label}</AppText>
    </View>
  );
}

export function LegendSheet({
  visible,
  onClose,
}: LegendSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const lineLabels = [
    t('map.legend.narrow', { below: medium.fromMm }),
    t('map.legend.between', { from: medium.fromMm, below: wide.fromMm }),
    t('map.legend.wide', { from: wide.fromMm }),
  ];
  const cluster = (
    <View style={styles.cluster}>
      <AppText variant="label" style={styles.count}>
        12
      </AppText>
    </View>
  );

  return (
    <Sheet visible={visible} title={t('map.legend.title')} onClose={onClose}>
      <View style={styles.columns}>
        {assetTypes.map(type => (
          <View key={type} style={styles.column}>
            <Section title={t(`map.filters.${type}`)}>
              {statusesOf(type).map(status => (
                <Entry key={status} label={t(`common.status.${status}`)}>
                  <MarkerIcon image={markerImageOf({ type, status })} />
                </Entry>
              ))}
            </Section>
          </View>
        ))}
      </View>
      <Section title={t('map.legend.marks')}>
        <Entry label={t('common.underMaintenance')}>
          <MarkerIcon image="valve-open" size={26} ringed />
        </Entry>
        {(['pending', 'failed'] as const).map(unsent => (
          <Entry key={unsent} label={t(`common.unsent.${unsent}`)}>
            <MarkerIcon image={`unsent-${unsent}`} size={22} />
          </Entry>
        ))}
        <Entry label={t('map.legend.cluster')}>{cluster}</Entry>
        <Entry label={t('map.legend.clusterMarks')}>
          <View style={styles.clusterRing}>
            {cluster}
            <View style={styles.badge}>
              <MarkerIcon image="valve-closed" size={18} />
            </View>
          </View>
        </Entry>
      </Section>
      <Section title={t('map.filters.waterLine')}>
        {lineClasses.map(({ width }, index) => (
          <Entry key={width} label={lineLabels[index]}>
            <View style={[styles.line, { height: width }]} />
          </Entry>
        ))}
      </Section>
    </Sheet>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  columns: { flexDirection: 'row', gap: space.md },
  column: { flex: 1 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  sample: { width: 40, alignItems: 'center' },
  label: { flexShrink: 1 },
  cluster: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
    backgroundColor: tones.brand.base,
  },
  count: { color: tones.brand.onBase },
  clusterRing: {
    padding: space.xs,
    borderRadius: corners.pill,
    backgroundColor: tones.warning.base,
  },
  badge: { position: 'absolute', top: -space.xs, end: -space.xs },
  line: {
    alignSelf: 'stretch',
    borderRadius: corners.pill,
    backgroundColor: tones.brand.base,
  },
}));
