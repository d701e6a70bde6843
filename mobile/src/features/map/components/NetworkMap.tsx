import { decodePoints, nearestPointOnLine } from '@waterops/domain';
import type { Point } from '@waterops/domain';
import { useMemo, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useLanguage, useTranslation } from '../../../i18n';
import { useBasemap } from '../../../services/basemap';
import { crashReporter } from '../../../services/crash';
import type { MapFilter } from '../../../services/database/map';
import {
  hitsAt,
  MapCanvas,
  networkLayers,
  withinZoomLimit,
} from '../../../services/map';
import type { Focus, Hits, Viewport } from '../../../services/map';
import { EmptyView } from '../../../shared/components';
import { themedStyles, useTheme } from '../../../theme';
import { NONE_HIDDEN } from '../hooks/useFilters';
import { useNetwork } from '../hooks/useNetwork';
import { useOpeningFocus } from '../hooks/useOpeningFocus';
import { usePresses } from '../hooks/usePresses';
import type { PressHandlers } from '../hooks/usePresses';
import { useShapes } from '../hooks/useShapes';
import type { Extras } from '../hooks/useShapes';
import { MapFurniture } from './MapFurniture';

interface NetworkMapProps extends Extras, PressHandlers {
  /** The map moves whenever this is a new object. Without one it opens where the main map was left. */
  focus?: Focus;
  /** With null, which means not yet known, the network waits. */
  hidden?: readonly MapFilter[] | null;
  /** Round buttons to stand above the zoom buttons. */
  controls?: ReactNode;
  /** Beside the zoom buttons, along the bottom edge. */
  footer?: ReactNode;
  zoomButtons?: boolean;
  /** A press within a thumb's reach of a line gives the place on that line. */
  onLongPress?(point: Point): void;
  onViewportChange?(viewport: Viewport): void;
}

/** The basemap with the network on it. It fills its parent. */
export function NetworkMap({
  focus,
  hidden = NONE_HIDDEN,
  controls,
  footer,
  zoomButtons = true,
  onPress,
  onAssetPress,
  onLongPress,
  onViewportChange,
  ...extras
}: NetworkMapProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { t } = useTranslation();
  const basemap = useBasemap({
    scheme: theme.isDark ? 'dark' : 'light',
    language: useLanguage(),
  });
  const network = useNetwork(hidden);
  const shapes = useShapes(network, basemap?.mask, extras);
  const viewport = useRef<Viewport>(undefined);
  const presses = usePresses({ onPress, onAssetPress });

  const opening = useOpeningFocus(basemap);
  const asked = focus ?? opening;
  const [move, setMove] = useState<{ asked?: Focus; target?: Focus }>({});
  if (asked && asked !== move.asked) {
    setMove({ asked, target: withinZoomLimit(asked) });
  }

  const { blankColour, labelFont } = basemap ?? {};
  const layers = useMemo(
    () =>
      blankColour &&
      labelFont &&
      networkLayers(theme, { blankColour, labelFont }),
    [theme, blankColour, labelFont],
  );

  const zoomBy = (step: number): void => {
    if (viewport.current) {
      const { centre, zoom } = viewport.current;
      setMove({ asked, target: { centre, zoom: Math.round(zoom) + step } });
    }
  };
  const hitsOf = (point: Point): Hits | undefined =>
    viewport.current &&
    hitsAt(point, viewport.current.zoom, {
      ...network.assets,
      lines: network.lines.lines,
      selected: [extras.selected ?? []].flat(),
      pins: extras.pins ?? [],
    });
  const press = (point: Point): void => {
    const hits = hitsOf(point);
    if (hits) {
      presses.press(point, hits);
    }
  };
  const hold = (point: Point): void => {
    const line = hitsOf(point)?.lines[0];
    onLongPress?.(
      line ? nearestPointOnLine(decodePoints(line.points), point) : point,
    );
  };
  const settle = (settled: Viewport): void => {
    viewport.current = settled;
    network.follow(settled);
    onViewportChange?.(settled);
  };

  const hasNoToken = basemap?.problem === 'missingToken';
  const undrawable = (hint: string): ReactElement => (
    <EmptyView
      icon="map-outline"
      title={t('map.undrawable.title')}
      hint={hint}
    />
  );

  return (
    <View
      style={styles.frame}
      aria-busy={network.isLoading}
      testID="network-map"
    >
      {hasNoToken && undrawable(t('map.missingToken'))}
      {!hasNoToken && basemap && layers && move.target ? (
        <ErrorBoundary
          fallback={undrawable(t('map.undrawable.hint'))}
          onError={error => crashReporter.record(error)}
        >
          <MapCanvas
            basemapStyle={basemap.style}
            layers={layers}
            shapes={shapes}
            awaitsShapes={network.isLoading && !network.isFilling}
            focus={move.target}
            label={t('map.canvas')}
            onPress={press}
            onLongPress={hold}
            onZoomGesture={presses.dropWaiting}
            onPan={network.follow}
            onSettle={settle}
            onStyleStall={basemap.abandon}
          />
        </ErrorBoundary>
      ) : null}
      <MapFurniture
        basemap={basemap}
        controls={controls}
        onZoom={zoomButtons && !hasNoToken ? zoomBy : undefined}
        onRetry={network.hasFailed ? network.retry : undefined}
      >
        {footer}
      </MapFurniture>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
}));
