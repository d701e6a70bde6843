import type { Point } from '../../records';
import type { Xy } from '../plane';

/** In the order in which they are listed. */
export const faultKinds = [
  'stray_point',
  'near_miss',
  'valve_off_line',
  'well_off_line',
  'valve_on_crossing',
  'valves_at_one_place',
  'wells_at_one_place',
  'drawn_twice',
  'island',
  'unbounded_section',
] as const;

export type FaultKind = (typeof faultKinds)[number];

/** A place where the network's drawing is probably wrong. */
export interface Fault {
  kind: FaultKind;
  at: Point;
  code: string;
  otherCode?: string;
  /** The width of a gap, or the length of pipe concerned. */
  metres?: number;
  /** How many lines an island or a section has. */
  lines?: number;
}

export type PlaneFault = Omit<Fault, 'at'> & { xy: Xy };
