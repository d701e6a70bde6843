import { offlineManager, offlineManagerLegacy } from '@rnmapbox/maps';
import { serverUrl } from '../../config';
import type { OfflineArea, Packs, Progress } from './types';

interface NativeStatus {
  completedResourceCount: number;
  requiredResourceCount: number;
  completedResourceSize: number;
}

/** A native download under way. */
interface Transfer {
  latestStatus(): Promise<NativeStatus | undefined>;
  pack: { status(): Promise<NativeStatus>; pause(): Promise<void> };
}

const POLL_MS = 1_000;
const POLLS_UNTIL_STALLED = 30;

// `offlineManager` fetches only what Mapbox hosts, and reports success without the rest.
const isHosted = ({ sourceId }: OfflineArea): boolean =>
  sourceId.startsWith('mapbox://');

function packOptions(
  { id, bbox: [west, south, east, north], minZoom, maxZoom }: OfflineArea,
  styleURL: string,
): Parameters<typeof offlineManager.createPack>[0] {
  return {
    name: id,
    styleURL,
    // South-west first, whatever the library's comments say.
    bounds: [
      [west, south],
      [east, north],
    ],
    minZoom,
    maxZoom,
  };
}

/** It listens, since on Android asking for the status forgets how to pause. */
async function startHosted(area: OfflineArea): Promise<Transfer> {
  let latest: NativeStatus | undefined;
  const listener = (_pack: unknown, status: NativeStatus): void => {
    latest = status;
  };
  const begun = await offlineManager.getPack(area.id);
  if (begun) {
    await offlineManager.subscribe(area.id, listener);
    await begun.resume();
  } else {
    await offlineManager.createPack(packOptions(area, area.sourceId), listener);
  }
  const pack = begun ?? (await offlineManager.getPack(area.id))!;
  return { pack, latestStatus: async () => latest };
}

async function startSelfHosted(area: OfflineArea): Promise<Transfer> {
  const begun = await offlineManagerLegacy.getPack(area.id);
  if (begun) {
    await begun.resume();
  } else {
    const style = `${serverUrl}/basemap/style.json?base=${encodeURIComponent(serverUrl)}`;
    await offlineManagerLegacy.createPack(packOptions(area, style));
  }
  const pack = begun ?? (await offlineManagerLegacy.getPack(area.id))!;
  return { pack, latestStatus: () => pack.status() };
}

async function followUntilWhole(
  { pack, latestStatus }: Transfer,
  report: (progress: Progress) => Promise<void>,
  signal: AbortSignal,
): Promise<void> {
  let done = 0;
  let idlePolls = 0;
  while (!signal.aborted && idlePolls < POLLS_UNTIL_STALLED) {
    await new Promise(resolve => setTimeout(resolve, POLL_MS));
    // A pack that was whole from the start sends no event, so ask before giving up.
    const isLastChance = ++idlePolls === POLLS_UNTIL_STALLED;
    const status = await (isLastChance ? pack.status() : latestStatus());
    if (status && status.completedResourceCount > done) {
      done = status.completedResourceCount;
      idlePolls = 0;
      const total = status.requiredResourceCount;
      await report({ done, total, bytes: status.completedResourceSize });
      // Its own `state` says complete above 99%, and at 0 of 0.
      if (done >= total) {
        return;
      }
    }
  }
  throw new Error('The download stopped before it was whole.');
}

export const packs: Packs = {
  async download(area, report, signal) {
    const transfer = await (isHosted(area) ? startHosted : startSelfHosted)(
      area,
    );
    try {
      await followUntilWhole(transfer, report, signal);
    } catch (error) {
      await transfer.pack.pause();
      throw error;
    } finally {
      offlineManager.unsubscribe(area.id);
    }
  },

  remove(area) {
    const manager = isHosted(area) ? offlineManager : offlineManagerLegacy;
    return manager.deletePack(area.id);
  },
};
