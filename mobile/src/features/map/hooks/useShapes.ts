import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { Feature, FeatureCollection } from 'geojson';
import { useMemo, useRef } from 'react';
import type { Basemap } from '../../../services/basemap';
import type { DrawnLine, Marker } from '../../../services/database/map';
import {
  assetFeatures,
  codeFeature,
  collectionOf,
  dotFeatures,
  labelFeatures,
  lineFeature,
  lineFeatures,
  markerFeature,
  pinFeatures,
  positionFeatures,
  zoneFeatures,
  zoneNameFeatures,
} from '../../../services/map';
import type { Fix, Overlay, Pin, Shapes } from '../../../services/map';
import { useSameMembers } from './useSameMembers';
import type { Network } from './useNetwork';

/** What is drawn besides the network itself. */
export interface Extras {
  overlay?: Overlay;
  /** Drawn above any cluster, with a halo and, where there is room, a code. */
  selected?: Marker | Marker[];
  selectedLine?: DrawnLine;
  pins?: readonly Pin[];
  fix?: Fix;
}

const NOTHING = collectionOf([]);

/** Each collection keeps its identity until its own input changes, and so is not sent again. */
function useCollection<Input>(
  input: Input | null | undefined,
  featuresOf: (input: Input) => Feature | Feature[],
): FeatureCollection {
  return useMemo(() => {
    const features = input ? [featuresOf(input)].flat() : [];
    return features.length > 0 ? collectionOf(features) : NOTHING;
  }, [input, featuresOf]);
}

/** Keeps the last value for as long as new ones equal it. */
function useUnlessEqual<Value>(value: Value): Value {
  const last = useRef(value);
  return useMemo(() => {
    last.current = copyWithStructuralSharing(last.current, value);
    return last.current;
  }, [value]);
}

const markerFeatures = (markers: Marker | Marker[]): Feature[] =>
  [markers].flat().map(markerFeature);
const codeFeatures = (markers: Marker | Marker[]): Feature[] =>
  [markers].flat().map(codeFeature);
const itself = <Value>(value: Value): Value => value;

export function useShapes(
  network: Pick<Network, 'assets' | 'lines' | 'zones'>,
  basemapMask: Basemap['mask'] | undefined,
  extras: Extras,
): Shapes {
  return useSameMembers({
    mask: useCollection(basemapMask, itself),
    zones: useCollection(network.zones, zoneFeatures),
    zoneNames: useCollection(network.zones, zoneNameFeatures),
    lines: useCollection(network.lines, lineFeatures),
    selectedLine: useCollection(extras.selectedLine, lineFeature),
    overlay: extras.overlay ?? NOTHING,
    position: useCollection(extras.fix, positionFeatures),
    dots: useCollection(network.assets.dots, dotFeatures),
    assets: useCollection(network.assets, assetFeatures),
    pins: useCollection(extras.pins, pinFeatures),
    selectedAsset: useCollection(extras.selected, markerFeatures),
    // Text is the dearest thing to lay out, and a change of status alters none.
    labels: useUnlessEqual(useCollection(network.assets, labelFeatures)),
    selectedLabel: useUnlessEqual(useCollection(extras.selected, codeFeatures)),
  });
}
