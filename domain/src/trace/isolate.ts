import { cannotStopWater, isShutoff } from '../valves';
import { covers, passesThrough } from './pipe';
import type { Cut, Place } from './pipe';
import { findSection } from './section';
import type { Section } from './section';
import { Survey } from './survey';
import { traceLimits } from './types';
import type {
  NetworkSource,
  TraceAsset,
  TraceFailure,
  TraceRequest,
} from './types';

interface Isolated<A extends TraceAsset> {
  outcome: 'traced';
  survey: Survey<A>;
  burst: Place;
  atBreak: Cut[];
  section: Section;
}

/** Places a burst on its line, and finds the section around it. */
export async function isolate<A extends TraceAsset>(
  source: NetworkSource<A>,
  { at, lineId, stuck = [] }: TraceRequest,
): Promise<Isolated<A> | TraceFailure> {
  const survey = new Survey(source, at);
  const { segments } = await survey.squareAt([0, 0]);
  const near = passesThrough(segments, [0, 0], traceLimits.searchMetres).sort(
    (a, b) => a.metres - b.metres || (a.pipe.code < b.pipe.code ? -1 : 1),
  );
  const burst = near.find(({ pipe }) => pipe.id === lineId) ?? near[0];
  if (!burst) {
    return { outcome: 'noLine' };
  }
  if (!(await survey.extendAlong([burst.pipe]))) {
    return { outcome: 'tooLarge' };
  }
  const atBreak = burst.pipe.cuts.filter(
    cut => isShutoff(cut.asset) && covers(cut, burst.at),
  );
  const passed = new Set([...atBreak.map(({ asset }) => asset.id), ...stuck]);
  const section = await findSection(
    survey,
    burst,
    valve =>
      isShutoff(valve) && !cannotStopWater(valve) && !passed.has(valve.id),
  );
  return section
    ? { outcome: 'traced', survey, burst, atBreak, section }
    : { outcome: 'tooLarge' };
}
