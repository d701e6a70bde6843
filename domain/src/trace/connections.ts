import { Survey } from './survey';
import type { NetworkSource, TraceAsset, TraceLine } from './types';

/**
 * The codes of the assets and lines that a trace would find joined to a line,
 * were it drawn along these points. Null for a line too long to trace.
 */
export async function connectionsOf(
  network: NetworkSource<TraceAsset>,
  { id, points }: Pick<TraceLine, 'id' | 'points'>,
): Promise<string[] | null> {
  const drawn = {
    id,
    points,
    code: '',
    zoneId: '',
    inlet: false,
    retired: false,
  };
  const survey = new Survey(
    {
      ...network,
      linesIn: async bbox => [
        drawn,
        ...(await network.linesIn(bbox)).filter(line => line.id !== id),
      ],
    },
    points[0],
  );
  const pipe = survey.pipeOf(drawn);
  if (!(await survey.extendAlong([pipe]))) {
    return null;
  }
  const assets = [...survey.assets.values()]
    .filter(({ on }) => on.some(pass => pass.pipe === pipe))
    .map(({ asset }) => asset);
  const lines = new Set(pipe.joins.map(({ other }) => other.pipe));
  lines.delete(pipe);
  return [...assets, ...lines].map(({ code }) => code).sort();
}
