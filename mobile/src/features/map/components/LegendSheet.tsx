import { assetTypes, statusesOf, valveKinds } from '@waterops/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { lineClasses, markerImageOf } from '../../../services/map';
import { AppText, Section, Sheet } from '../../../shared/components';
import { corners, space, themedStyles } from '../../../theme';
import { MarkerIcon } from './MarkerIcon';

interface LegendSheetProps {
  visible: boolean;
  title: string;
  onClose(): void;
  /** Stands above the legend. */
  children: ReactNode;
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
  children,
  ...sheet
}: LegendSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      {children}
      <Legend />
    </Sheet>
  );
}

/** Apart from the sheet, so that it is built only while the sheet is open. */
function Legend(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const lineLabels = [
    t('map.legend.narrow', { below: medium.fromMm }),
    t('map.legend.between', { from: medium.fromMm, below: wide.fromMm }),
    t('map.legend.wide', { from: wide.fromMm }),
  ];

  return (
    <>
      <View style={styles.columns}>
        {assetTypes.map(type => (
          <View key={type} style={styles.column}>
            <Section title={t(`map.filters.${type}`)}>
              {statusesOf(type).map(status => (
                <Entry key={status} label={t(`common.status.${status}`)}>
                  <MarkerIcon
                    image={markerImageOf({ type, kind: null, status })}
                  />
                </Entry>
              ))}
            </Section>
          </View>
        ))}
      </View>
      <Section title={t('map.legend.kinds')}>
        {valveKinds.map(kind => (
          <Entry key={kind} label={t(`common.valveKind.${kind}`)}>
            {statusesOf('valve').map(status => (
              <MarkerIcon
                key={status}
                image={markerImageOf({ type: 'valve', kind, status })}
              />
            ))}
          </Entry>
        ))}
      </Section>
      <Section title={t('map.legend.marks')}>
        <Entry label={t('common.offNormal')}>
          <View style={styles.offNormal}>
            <MarkerIcon image="valve-closed" size={24} />
          </View>
        </Entry>
        <Entry label={t('common.underMaintenance')}>
          <MarkerIcon image="valve-open" size={26} ringed />
        </Entry>
        {(['pending', 'failed'] as const).map(unsent => (
          <Entry key={unsent} label={t(`common.unsent.${unsent}`)}>
            <MarkerIcon image={`unsent-${unsent}`} size={22} />
          </Entry>
        ))}
        <Entry label={t('now.part.toVerify')}>
          <MarkerIcon image="to-verify" size={24} />
        </Entry>
        <Entry label={t('map.legend.job')}>
          <MarkerIcon image="pin-job" />
        </Entry>
        <Entry label={t('now.part.report')}>
          <MarkerIcon image="pin-report" />
        </Entry>
        <Entry label={t('map.legend.cluster')}>
          <View style={styles.cluster}>
            <AppText variant="label" style={styles.count}>
              4
            </AppText>
          </View>
        </Entry>
        <Entry label={t('map.legend.dot')}>
          <View style={styles.dot} />
        </Entry>
        <Entry label={t('map.legend.zone')}>
          <View style={[styles.line, styles.border]} />
        </Entry>
      </Section>
      <Section title={t('map.filters.waterLine')}>
        {lineClasses.map(({ width }, index) => (
          <Entry key={width} label={lineLabels[index]}>
            <View style={[styles.line, { height: width }]} />
          </Entry>
        ))}
        <Entry label={t('map.legend.isolated')}>
          <View style={[styles.line, styles.isolated]} />
        </Entry>
        <Entry label={t('map.legend.dry')}>
          {[0, 1, 2].map(dash => (
            <View key={dash} style={[styles.line, styles.dry]} />
          ))}
        </Entry>
      </Section>
    </>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  columns: { flexDirection: 'row', gap: space.md },
  column: { flex: 1 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  sample: {
    minWidth: 40,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.xs,
  },
  label: { flexShrink: 1 },
  cluster: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
    backgroundColor: tones.danger.base,
  },
  count: { color: tones.danger.onBase },
  offNormal: {
    padding: 6,
    borderWidth: 1.5,
    borderColor: tones.danger.base,
    borderRadius: corners.pill,
    backgroundColor: tones.danger.tint,
  },
  dot: {
    width: 7,
    height: 7,
    borderRadius: corners.pill,
    backgroundColor: tones.success.base,
  },
  line: {
    flex: 1,
    borderRadius: corners.pill,
    backgroundColor: tones.brand.base,
  },
  border: { height: 5, backgroundColor: colors.zone, opacity: 0.4 },
  isolated: { height: 5, backgroundColor: tones.warning.base },
  dry: { height: 4, backgroundColor: tones.danger.base },
}));
