import {
  commandRefusal,
  metresBetween,
  roles,
  statusAfter,
} from '@waterops/domain';
import type {
  Asset,
  AssetStatus,
  CommandAction,
  StaffMember,
} from '@waterops/domain';
import type { Shown } from '../../services/database';
import type { TracedIsolation } from '../../services/isolation';

/** `earlier` holds what was operated and has since left the list, so that it is not forgotten. */
export type EntryGroup = 'valves' | 'wells' | 'stuck' | 'earlier';

export interface Entry {
  id: string;
  group: EntryGroup;
  asset: Shown<Asset>;
  metres: number;
  /** What a tap on its row records. */
  action: CommandAction;
  before: AssetStatus;
  /** Whether it was closed or stopped before the burst, and so should stay that way. */
  wasOff: boolean;
  /** The lines of the user's other isolations that list it. */
  alsoFor: string[];
}

export interface Checklist {
  entries: Entry[];
  /** Of the valves to close, or in the later stage to reopen. */
  done: number;
  total: number;
  wellsToStop: number;
  /** How many valves and wells are off that were not before. */
  leftOff: number;
}

const actions = {
  closing: { valve: 'close', well: 'stop' },
  reopening: { valve: 'open', well: 'start' },
} as const;

const isOff = (status: AssetStatus): boolean =>
  status === 'closed' || status === 'stopped';

export function isDone({ asset, action }: Entry): boolean {
  return asset.status === statusAfter[action];
}

/** Whether the job still calls for the entry's action. */
export function isDue(entry: Entry): boolean {
  const { action, group, asset, wasOff } = entry;
  return isOff(statusAfter[action])
    ? !isDone(entry) && (group === 'valves' || group === 'wells')
    : !isDone(entry) && !wasOff && (group === 'valves' || isOff(asset.status));
}

export function checklistOf({
  isolation,
  others,
  trace,
  everListed,
}: TracedIsolation): Checklist {
  const { at, stage, stuck, startedAt } = isolation;
  const { valves = [], wells = [] } = trace.outcome === 'traced' ? trace : {};
  const entryIn =
    (group: EntryGroup) =>
    (asset: Shown<Asset>): Entry => {
      const before = isolation.before[asset.id] ?? asset.status;
      return {
        id: asset.id,
        group,
        asset,
        metres: metresBetween(at, asset),
        action: actions[stage][asset.type],
        before,
        wasOff: isOff(before),
        alsoFor: others
          .filter(other => other.before[asset.id])
          .map(other => other.lineCode),
      };
    };
  const wasOperated = ({ asset, before }: Entry): boolean =>
    asset.status !== before || (asset.statusAt ?? '') > startedAt;

  const listed = new Set([...valves, ...wells].map(({ id }) => id));
  const unlisted = everListed.filter(
    ({ id, retired }) => !listed.has(id) && !retired,
  );
  const entries = [
    ...valves.map(entryIn('valves')),
    ...wells
      .map(entryIn('wells'))
      .filter(entry => !entry.wasOff || wasOperated(entry)),
    ...unlisted.filter(({ id }) => stuck.includes(id)).map(entryIn('stuck')),
    ...unlisted
      .filter(({ id }) => !stuck.includes(id))
      .map(entryIn('earlier'))
      .filter(wasOperated),
  ];

  const counted = entries.filter(entry =>
    stage === 'closing'
      ? entry.group === 'valves'
      : entry.asset.type === 'valve' &&
        !entry.wasOff &&
        (entry.group === 'valves' || wasOperated(entry)),
  );
  return {
    entries,
    done: counted.filter(isDone).length,
    total: counted.length,
    wellsToStop: entries.filter(
      entry =>
        entry.group === 'wells' && entry.action === 'stop' && !isDone(entry),
    ).length,
    leftOff: entries.filter(
      ({ asset, wasOff }) => isOff(asset.status) && !wasOff,
    ).length,
  };
}

/** Those whom the rules would allow, the most junior first. */
export function whoCan(
  staff: readonly StaffMember[],
  { asset, action }: Entry,
): StaffMember[] {
  return staff
    .filter(member => member.active && !commandRefusal(member, asset, action))
    .sort((a, b) => roles.indexOf(a.role) - roles.indexOf(b.role));
}
