import { xyAt } from '../pipe';
import type { Join, Pipe } from '../pipe';
import { distance } from '../plane';
import { traceLimits } from '../types';
import type { PlaneFault } from './types';

const { joinMetres, doubtMetres } = traceLimits;

/** Whether another pipe follows this one all the way from one of their joins to the next. */
function runsAlong(pipe: Pipe, first: Join, last: Join): boolean {
  const length = last.at - first.at;
  const otherLength = last.other.at - first.other.at;
  const bends = pipe.stations.filter(at => first.at < at && at < last.at);
  return (
    length > 0 &&
    Math.abs(length - Math.abs(otherLength)) <= 2 * joinMetres &&
    [first.at + length / 2, ...bends].every(at => {
      const otherAt = first.other.at + ((at - first.at) / length) * otherLength;
      const beside = xyAt(first.other.pipe, otherAt);
      return distance(xyAt(pipe, at), beside) <= joinMetres;
    })
  );
}

/** The lines that lie on this one, wholly or in part. Each pair is given once, under its lower code. */
export function twinsOf(pipe: Pipe): PlaneFault[] {
  const joinsWith = new Map<Pipe, Join[]>();
  for (const join of pipe.joins) {
    if (pipe.code < join.other.pipe.code) {
      const joins = joinsWith.get(join.other.pipe) ?? [];
      joinsWith.set(join.other.pipe, joins);
      joins.push(join);
    }
  }
  return [...joinsWith].flatMap(([other, joins]): PlaneFault | [] => {
    joins.sort((a, b) => a.at - b.at);
    const shared = joins
      .slice(1)
      .map((last, index) => [joins[index], last])
      .filter(([first, last]) => runsAlong(pipe, first, last));
    const metres = shared.reduce((sum, [a, b]) => sum + b.at - a.at, 0);
    // A short overlap is only an untidy junction, unless it is all of both lines.
    const whole = 0.9 * Math.max(pipe.length, other.length);
    if (metres <= Math.min(doubtMetres, whole)) {
      return [];
    }
    const [first, last] = shared[Math.floor(shared.length / 2)];
    return {
      kind: 'drawn_twice',
      xy: xyAt(pipe, (first.at + last.at) / 2),
      code: pipe.code,
      otherCode: other.code,
      metres,
    };
  });
}
