import { offlineLimits } from '@waterops/domain';
import type { LocalDatabase } from '../database/types';
import type { Disk } from '../device/types';
import { deleteArea, insertArea, readAreas, updateArea } from './records';
import type { AreaPlan } from './tileGrid';
import type { OfflineArea, Packs } from './types';

export interface DownloadPorts {
  db: LocalDatabase;
  packs: Packs;
  disk: Disk;
  /** Called after each change to an area's row. */
  onChange(): void;
}

interface Run {
  controller: AbortController;
  ended: Promise<void>;
}

interface Failure {
  cause: string;
  /** In a row, with nothing arriving in between. */
  count: number;
  retry?: ReturnType<typeof setTimeout>;
}

/** After the last, a download waits for Resume, a new connection or the next start. */
const RETRY_SECONDS = [2, 5, 15, 60, 300];

const runs = new Map<string, Run>();
const failures = new Map<string, Failure>();

function forgetFailure(id: string): void {
  clearTimeout(failures.get(id)?.retry);
  failures.delete(id);
}

/** A download that the app's end cut short is still stored as under way. */
export async function currentAreas(db: LocalDatabase): Promise<OfflineArea[]> {
  return (await readAreas(db)).map(area => {
    const { id, state } = area;
    const isUnderWay = state === 'downloading' || state === 'retrying';
    return isUnderWay && !runs.has(id) && !failures.get(id)?.retry
      ? { ...area, state: 'interrupted' }
      : { ...area, cause: failures.get(id)?.cause };
  });
}

/** A platform that cannot tell is trusted to fail the write instead. */
export function isShortOfSpace(freeBytes: number | null): boolean {
  return freeBytes !== null && freeBytes < offlineLimits.freeBytesMin;
}

async function download(
  ports: DownloadPorts,
  id: string,
  signal: AbortSignal,
): Promise<void> {
  const { db, packs, disk, onChange } = ports;
  let failureCount = failures.get(id)?.count ?? 0;
  forgetFailure(id);
  const area = (await readAreas(db)).find(stored => stored.id === id);
  if (!area || area.state === 'saved') {
    return;
  }
  const note = async (changes: Partial<OfflineArea>): Promise<void> => {
    await updateArea(db, id, changes);
    onChange();
  };
  const requireSpace = async (): Promise<void> => {
    if (isShortOfSpace(await disk.freeBytes())) {
      throw new Error('Too little storage is free.');
    }
  };
  try {
    await requireSpace();
    await note({ state: 'downloading' });
    await packs.download(
      area,
      async progress => {
        failureCount = progress.done > area.done ? 0 : failureCount;
        await note(progress);
        if (progress.done < progress.total) {
          await requireSpace();
        }
      },
      signal,
    );
    await note({ state: 'saved', downloadedAt: new Date().toISOString() });
  } catch (error) {
    if (isShortOfSpace(await disk.freeBytes())) {
      await note({ state: 'noSpace' });
    } else if (!signal.aborted) {
      const seconds = RETRY_SECONDS.at(failureCount);
      // If the database has closed by then, the next start carries on.
      const retry = (): unknown => resumeArea(ports, id).catch(() => undefined);
      failures.set(id, {
        cause: error instanceof Error ? error.message : '',
        count: seconds ? failureCount + 1 : 0,
        retry: seconds ? setTimeout(retry, seconds * 1_000) : undefined,
      });
      await note({ state: seconds ? 'retrying' : 'interrupted' });
    }
  }
}

function runAlone(
  id: string,
  work: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  const controller = new AbortController();
  const run: Run = {
    controller,
    ended: work(controller.signal).finally(
      () => runs.get(id) === run && runs.delete(id),
    ),
  };
  runs.set(id, run);
  return run.ended;
}

/** Resolves when the download has ended, whole or not: the area's state says which. */
export function resumeArea(ports: DownloadPorts, id: string): Promise<void> {
  return (
    runs.get(id)?.ended ?? runAlone(id, signal => download(ports, id, signal))
  );
}

/** Records the area, so that it outlives a restart. `resumeArea` then downloads it. */
export async function addArea(
  { db, onChange }: DownloadPorts,
  id: string,
  name: string,
  { problem, estimatedBytes: _estimate, ...extent }: AreaPlan,
): Promise<void> {
  if (problem) {
    throw new Error(`The area cannot be saved: ${problem}.`);
  }
  await insertArea(db, {
    ...extent,
    id,
    name,
    state: 'downloading',
    done: 0,
    total: extent.tileCount,
    bytes: 0,
    downloadedAt: null,
  });
  onChange();
}

/** Also how a download is cancelled. */
export function removeArea(
  { db, packs, onChange }: DownloadPorts,
  area: OfflineArea,
): Promise<void> {
  const running = runs.get(area.id);
  running?.controller.abort();
  return runAlone(area.id, async () => {
    await Promise.allSettled([running?.ended]);
    forgetFailure(area.id);
    // Should the app die halfway, the area must not pass for saved.
    await updateArea(db, area.id, { state: 'interrupted', done: 0, bytes: 0 });
    await packs.remove(area);
    await deleteArea(db, area.id);
    onChange();
  });
}
