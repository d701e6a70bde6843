import { lengthInMetres } from '../geometry';
import { isOffNormal } from '../valves';
import { isolate } from './isolate';
import { wellsIn } from './pieces';
import { isInside, piecesOf } from './section';
import type { Section } from './section';
import { stretchesOf } from './stretches';
import { Supply } from './supply';
import type {
  DryRequest,
  DryTrace,
  Stretch,
  SuppliedNetwork,
  TraceAsset,
} from './types';

/** The section's valves that a crew has closed although they are meant to stand open. */
function probablyShut(section: Section): string[] {
  const pieces = [...piecesOf(section), ...section.gates];
  return [...new Set(pieces.map(({ pipe }) => pipe))]
    .flatMap(({ cuts }) => cuts)
    .filter(cut => section.valveIds.has(cut.asset.id) || isInside(section, cut))
    .filter(({ asset }) => asset.statusAt && isOffNormal(asset))
    .map(({ asset }) => asset.id);
}

/** Finds the lines beyond a burst's section that have a source now, and none once it is shut off. */
export async function traceDry(
  network: SuppliedNetwork<TraceAsset>,
  request: DryRequest,
): Promise<DryTrace> {
  const assetsIn = network.bareAssetsIn ?? network.assetsIn;
  const isolated = await isolate({ ...network, assetsIn }, request);
  if (isolated.outcome !== 'traced') {
    return isolated;
  }
  const { survey, section } = isolated;
  const shut = new Set(request.shut ?? probablyShut(section));
  const sources = (await network.sources()).map(survey.plane.toXy);
  const wells = piecesOf(section).flatMap(wellsIn);
  if (sources.length === 0 && !wells.some(({ asset }) => shut.has(asset.id))) {
    return { outcome: 'noSource' };
  }
  const lost = await new Supply(survey, section, shut, sources).lostPieces();
  if (typeof lost === 'string') {
    return { outcome: lost };
  }
  const stretches: Stretch[] = [];
  let metres = 0;
  for (const piece of lost) {
    await survey.step();
    const [stretch] = stretchesOf([piece], survey.plane);
    stretches.push(stretch);
    metres += lengthInMetres(stretch.points);
  }
  return {
    outcome: 'traced',
    stretches,
    metres,
    zoneIds: [...new Set(stretches.map(({ zoneId }) => zoneId))].sort(),
  };
}
