import { boundsOf, toPosition } from '@waterops/domain';
import type { Point, Stretch } from '@waterops/domain';
import { useMemo, useState } from 'react';
import type { Section } from '../../../services/jobs';
import { zooms } from '../../../services/map';
import type { Focus, Overlay, OverlayLook } from '../../../services/map';
import type { Dry } from './useDry';

export interface SectionView {
  overlay: Overlay;
  focus: Focus;
  showSpot(spot: Point): void;
  showSection(): void;
  showSectionWith(point: Point): void;
}

type Feature = Overlay['features'][number];

const CLOSE_UP_ZOOM = zooms.asset + 1;

function feature(look: OverlayLook, geometry: Feature['geometry']): Feature {
  return { type: 'Feature', properties: { look }, geometry };
}

function lines(look: OverlayLook, stretches: Stretch[] = []): Feature[] {
  return stretches.map(({ points }) =>
    feature(look, { type: 'LineString', coordinates: points.map(toPosition) }),
  );
}

/** The query keeps the identity of parts that have not changed, so a new status moves and redraws nothing. */
export function useSectionView(
  { request: { at }, trace }: Section,
  dry: Dry,
): SectionView {
  const { stretches, doubts } =
    trace.outcome === 'traced'
      ? trace
      : { stretches: undefined, doubts: undefined };
  const beyond = dry.outcome === 'traced' ? dry.stretches : undefined;
  const outline = useMemo(
    () => stretches?.flatMap(({ points }) => points) ?? [at],
    [stretches, at],
  );
  const whole = useMemo(() => ({ bounds: boundsOf(outline) }), [outline]);
  const [chosen, setChosen] = useState<{ within: Focus; focus: Focus }>();
  const overlay = useMemo(
    (): Overlay => ({
      type: 'FeatureCollection',
      features: [
        ...lines('dry', beyond),
        ...lines('highlight', stretches),
        ...(doubts ?? []).map(doubt =>
          feature('doubt', {
            type: 'Point',
            coordinates: toPosition(doubt.at),
          }),
        ),
        feature('highlight', { type: 'Point', coordinates: toPosition(at) }),
      ],
    }),
    [stretches, beyond, doubts, at],
  );

  return {
    overlay,
    focus: chosen?.within === whole ? chosen.focus : whole,
    showSpot: ({ lat, lng }) =>
      setChosen({
        within: whole,
        focus: { centre: { lat, lng }, zoom: CLOSE_UP_ZOOM },
      }),
    showSection: () => setChosen({ within: whole, focus: { ...whole } }),
    showSectionWith: point =>
      setChosen({
        within: whole,
        focus: { bounds: boundsOf([...outline, point]) },
      }),
  };
}
