import { offlineManager, offlineManagerLegacy } from '@rnmapbox/maps';
import { serverUrl } from '../../config';
import type { OfflineArea, Packs, Progress } from './types';

interface NativeStatus {
  state: number | string;
  completedResourceCount: number;
  requiredResourceCount: number;
  completedResourceSize: number;
}

/** A native download under way. */
interface Transfer {
  /** Rejects once the library has given the download up. */
  latestStatus(): Promise<NativeStatus | undefined>;
  pack: { status(): Promise<NativeStatus>; pause(): Promise<void> };
}

const POLL_MS = 1_000;
const POLLS_UNTIL_STALLED = 30;
const LEGACY_INACTIVE = 0;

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

/** It listens, since asking for the status forgets how to pause. */
async function startHosted(area: OfflineArea): Promise<Transfer> {
  let latest: NativeStatus | undefined;
  const listener = (_pack: unknown, status: NativeStatus): void => {
    latest = status;
  };
  let failure: Error | undefined;
  const onError = (_pack: unknown, { message }: { message: string }): void => {
    failure = new Error(message);
  };
  const begun = await offlineManager.getPack(area.id);
  if (begun) {
    await offlineManager.subscribe(area.id, listener, onError);
    await begun.resume();
  } else {
    await offlineManager.createPack(
      packOptions(area, area.sourceId),
      listener,
      onError,
    );
  }
  const pack = begun ?? (await offlineManager.getPack(area.id))!;
  return {
    pack,
    latestStatus: async () => (failure ? Promise.reject(failure) : latest),
  };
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

function progressOf(status: NativeStatus): Progress {
  return {
    done: status.completedResourceCount,
    total: status.requiredResourceCount,
    bytes: status.completedResourceSize,
  };
}

// The library's own `state` says complete above 99%, and at 0 of 0.
const isWhole = ({ done, total }: Progress): boolean =>
  total > 0 && done >= total;

/** False if it was told to stop, has stopped by itself, or nothing arrived for a while. */
async function followUntilWhole(
  { latestStatus }: Transfer,
  report: (progress: Progress) => Promise<void>,
  signal: AbortSignal,
): Promise<boolean> {
  let done = 0;
  for (let idle = 0; idle < POLLS_UNTIL_STALLED && !signal.aborted; idle++) {
    await new Promise(resolve => setTimeout(resolve, POLL_MS));
    const status = await latestStatus();
    const progress = status && progressOf(status);
    if (progress && progress.done > done) {
      [done, idle] = [progress.done, 0];
      await report(progress);
      if (isWhole(progress)) {
        return true;
      }
    } else if (status?.state === LEGACY_INACTIVE) {
      break;
    }
  }
  return false;
}

export const packs: Packs = {
  async download(area, report, signal) {
    const start = isHosted(area) ? startHosted : startSelfHosted;
    const transfer = await start(area);
    let hasFinished = false;
    try {
      hasFinished = await followUntilWhole(transfer, report, signal);
    } finally {
      offlineManager.unsubscribe(area.id);
      if (!hasFinished) {
        await transfer.pack.pause();
      }
    }
    if (!hasFinished) {
      // A pack that was whole from the start sends no event.
      const last = progressOf(await transfer.pack.status());
      if (!isWhole(last)) {
        // No message: an area's row would show it, and the library gave no cause.
        throw new Error();
      }
      await report(last);
    }
  },

  remove(area) {
    const manager = isHosted(area) ? offlineManager : offlineManagerLegacy;
    return manager.deletePack(area.id);
  },
};
