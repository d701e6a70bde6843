import type { Asset } from '../records';
import { isShut, shuts } from './record';
import type { JobView } from './view';

export interface Opening {
  id: string;
  asset: Asset;
  by: string;
  at: string;
  note: string | null;
}

/** What the crew takes to be shut, but has been opened or started. */
export function brokenHolds({ job, steps, events }: JobView): Opening[] {
  const closing = events.filter(({ what }) => what === 'closing').pop();
  if (job.state !== 'closing' || !closing) {
    return [];
  }
  return steps
    .filter(({ status }) => !isShut(status))
    .flatMap(({ asset, lastTurn: turn, isOwed, decision }) => {
      if (turn && !shuts(turn)) {
        const { id, createdBy: by, createdAt: at, note } = turn;
        return at >= closing.createdAt ? { id, asset, by, at, note } : [];
      }
      // An edit, or a command from before the job that has only now arrived.
      const { statusBy: by, statusAt: at } = asset;
      const id = `${job.id}/${asset.id}/${at}`;
      return (isOwed || decision) && by && at
        ? { id, asset, by, at, note: null }
        : [];
    });
}
