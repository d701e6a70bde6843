import type { Asset, Point } from '@waterops/domain';
import { useRef, useState } from 'react';
import type { ComponentRef, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import type { Shown } from '../../../services/database';
import type { Section } from '../../../services/jobs';
import { column, IconButton, Page } from '../../../shared/components';
import { useWideLayout } from '../../../shared/utils';
import { space, themedStyles } from '../../../theme';
import { LocateButton, NetworkMap, useMyLocation } from '../../map';
import type { Dry } from '../hooks/useDry';
import { useSectionView } from '../hooks/useSectionView';
import { MapLinkContext } from '../mapLink';
import type { MapLink, RowView } from '../mapLink';

interface SectionPageProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  footer?: ReactNode;
  section: Section;
  dry: Dry;
  /** Those to go to, which get a halo on the map. */
  toVisit: Shown<Asset>[];
  children: ReactNode;
}

const PANEL_WIDTH = 420;

/** A section's map, with its list below it on a phone and beside it at a desk. */
export function SectionPage({
  section,
  dry,
  toVisit,
  action,
  children,
  ...page
}: SectionPageProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isWide = useWideLayout();
  const view = useSectionView(section, dry);
  const location = useMyLocation(view.showSectionWith);
  const [hasMap, setHasMap] = useState(true);
  const [foundId, setFoundId] = useState<string>();
  const [rows] = useState(() => new Map<string, RowView | null>());
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<RowView>(null);

  const findRow = (tapped: readonly { id: string }[]): void => {
    const id = tapped.find(asset => rows.get(asset.id))?.id;
    setFoundId(id);
    if (id && content.current) {
      rows
        .get(id)
        ?.measureLayout(content.current, (_x, y) =>
          scroller.current?.scrollTo({ y: y - space.sm }),
        );
    }
  };
  const link: MapLink = {
    rows,
    foundId,
    show: (spot: Point) => {
      setHasMap(true);
      view.showSpot(spot);
    },
  };

  const buttons = (
    <>
      <IconButton
        variant="floating"
        icon="scan-outline"
        label={t('isolation.showSection')}
        onPress={view.showSection}
      />
      <LocateButton location={location} />
    </>
  );
  // On a phone the buttons stand beside the map, where they cover no valve.
  const map = (
    <View style={[styles.map, isWide ? styles.fill : styles.strip]}>
      <NetworkMap
        focus={view.focus}
        overlay={view.overlay}
        selected={toVisit}
        fix={location.fix}
        zoomButtons={isWide}
        controls={isWide && buttons}
        onAssetPress={asset => findRow([asset])}
        onPress={(_point, hits) => findRow(hits.assets)}
      />
      {!isWide && <View style={styles.buttons}>{buttons}</View>}
    </View>
  );
  const actions = (
    <View style={styles.actions}>
      {!isWide && (
        <IconButton
          icon={hasMap ? 'list-outline' : 'map-outline'}
          label={t(hasMap ? 'isolation.hideMap' : 'isolation.showMap')}
          onPress={() => setHasMap(!hasMap)}
        />
      )}
      {action}
    </View>
  );
  return (
    <View style={styles.screen}>
      <View style={isWide ? styles.panel : styles.fill}>
        <Page {...page} scroll={false} actions={actions}>
          {!isWide && hasMap && map}
          <ScrollView
            ref={scroller}
            style={styles.list}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
          >
            <View ref={content} collapsable={false} style={styles.content}>
              <MapLinkContext value={link}>{children}</MapLinkContext>
            </View>
          </ScrollView>
        </Page>
      </View>
      {isWide && map}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  panel: { width: PANEL_WIDTH, borderEndWidth: 1, borderColor: colors.rule },
  actions: { flexDirection: 'row', alignItems: 'center' },
  map: { flexDirection: 'row', backgroundColor: colors.surface },
  // With large text the map gives way, so that the list keeps some room.
  list: { flexBasis: 96, flexGrow: 12, flexShrink: 0, maxHeight: '100%' },
  strip: {
    flexBasis: 170,
    flexGrow: 1,
    flexShrink: 1,
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  buttons: { padding: space.xs, gap: space.md, justifyContent: 'center' },
  content: { ...column, paddingVertical: space.md, gap: space.md },
}));
