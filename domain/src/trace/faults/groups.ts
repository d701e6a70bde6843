import { isShutoff } from '../../valves';
import { Division, isGate } from '../pieces';
import type { Piece } from '../pieces';
import { xyAt } from '../pipe';
import type { Pipe } from '../pipe';
import { reachable } from '../reachable';
import { keepsWaterOut } from '../section';
import { traceLimits } from '../types';
import type { FaultKind, PlaneFault } from './types';

type Part = Pick<Piece, 'pipe' | 'from' | 'to'>;

function connectedGroups<T>(all: T[], step: (from: T) => T[]): T[][] {
  const left = new Set(all);
  const groups: T[][] = [];
  for (const start of left) {
    const group = [...reachable([start], step)];
    group.forEach(member => left.delete(member));
    groups.push(group);
  }
  return groups;
}

/** One fault for a whole group, placed in the middle of its longest part. */
function groupFault(
  kind: FaultKind,
  parts: Part[],
): PlaneFault & { metres: number; lines: number } {
  const { pipe, from, to } = parts.reduce((a, b) =>
    b.to - b.from > a.to - a.from ? b : a,
  );
  return {
    kind,
    xy: xyAt(pipe, (from + to) / 2),
    code: pipe.code,
    metres: parts.reduce((sum, part) => sum + part.to - part.from, 0),
    lines: new Set(parts.map(part => part.pipe)).size,
  };
}

/** Groups of lines that join neither the largest group nor a well or an inlet of their own. */
export function islands(pipes: Pipe[]): PlaneFault[] {
  return connectedGroups(pipes, ({ joins }) =>
    joins.map(join => join.other.pipe),
  )
    .map(group => ({
      hasSource: group.some(({ inlet, wells }) => inlet || wells.length > 0),
      fault: groupFault(
        'island',
        group.map(pipe => ({ pipe, from: 0, to: pipe.length })),
      ),
    }))
    .sort(
      (a, b) =>
        b.fault.lines - a.fault.lines || b.fault.metres - a.fault.metres,
    )
    .filter(({ hasSource }, rank) => rank > 0 && !hasSource)
    .map(({ fault }) => fault);
}

/** Sections for which a trace finds no valve, or which have too many lines to trace. */
export function unboundedSections(pipes: Pipe[]): PlaneFault[] {
  const division = new Division(isShutoff);
  const isFree = (piece: Piece): boolean => !isGate(piece);
  const gatesBeside = (piece: Piece): Piece[] =>
    division.neighbours(piece).filter(isGate);
  return connectedGroups(
    pipes.flatMap(pipe => division.piecesOf(pipe)).filter(isFree),
    piece => division.neighbours(piece).filter(isFree),
  ).flatMap(section => {
    const wet = new Set(section);
    const met = reachable(section.flatMap(gatesBeside), gatesBeside);
    const fault = groupFault('unbounded_section', section);
    return fault.lines <= traceLimits.lines &&
      [...met].some(gate => keepsWaterOut(division, gate, wet))
      ? []
      : fault;
  });
}
