import type { Point } from '../../records';
import type { Pipe } from '../pipe';
import { distance } from '../plane';
import { Survey } from '../survey';
import type { NetworkSource, TraceAsset } from '../types';
import { doubledAssets } from './doubles';
import { islands, unboundedSections } from './groups';
import { misplacedAssets, nearMisses } from './misses';
import { twinsOf } from './twins';
import { faultKinds } from './types';
import type { Fault, PlaneFault } from './types';

/** A few records far from the rest do not move it. */
function medianOf(points: readonly Point[]): Point {
  const [lat, lng] = (['lat', 'lng'] as const).map(
    axis =>
      Float64Array.from(points, point => point[axis]).sort()[
        Math.floor(points.length / 2)
      ] ?? 0,
  );
  return { lat, lng };
}

function strayPoint({ code, path, length }: Pipe): PlaneFault {
  const xy = path.reduce((a, b) =>
    distance(b, [0, 0]) < distance(a, [0, 0]) ? b : a,
  );
  return { kind: 'stray_point', xy, code, metres: length };
}

/** Reads the whole network as a trace would, and lists where its drawing looks wrong. */
export async function findFaults(
  source: NetworkSource<TraceAsset>,
): Promise<Fault[]> {
  const lines = await source.linesIn([-180, -90, 180, 90]);
  const assets = await source.assetsIn([-180, -90, 180, 90]);
  const survey = new Survey(
    source,
    medianOf([...assets, ...lines.map(({ points }) => points[0])]),
  );
  const pipes = lines.flatMap(line =>
    line.retired ? [] : survey.pipeOf(line),
  );
  const strays: Pipe[] = [];
  for (const pipe of pipes) {
    if (!(await survey.extendAlong([pipe]))) {
      strays.push(pipe);
    }
  }
  for (const asset of assets) {
    await survey.squareAt(survey.plane.toXy(asset));
  }
  const squares = [...survey.squares.values()];
  return [
    ...strays.map(strayPoint),
    ...nearMisses(squares),
    ...squares.flatMap(misplacedAssets),
    ...doubledAssets(squares),
    ...pipes.flatMap(twinsOf),
    ...islands(pipes),
    ...unboundedSections(pipes),
  ]
    .map(({ xy, ...fault }) => ({ ...fault, at: survey.plane.toPoint(xy) }))
    .sort(
      (a, b) =>
        faultKinds.indexOf(a.kind) - faultKinds.indexOf(b.kind) ||
        Number(a.code > b.code) - Number(a.code < b.code),
    );
}
