/**
 * Mapbox's tokens and offline packs, with the traps of the native modules:
 * a pack resolves when it starts, says "complete" too early, and downloads
 * nothing of a style that its manager does not serve.
 */

const RESOURCE_BYTES = 1_000;

function freshState() {
  return {
    accessToken: null,
    headers: new Map(),
    packs: new Map(),
  };
}

export const mapboxState = freshState();
/** Every value given since the app started. */
export const telemetrySettings = [];

export function resetMapboxOffline() {
  Object.assign(mapboxState, freshState());
}

export async function setAccessToken(token) {
  await Promise.resolve();
  mapboxState.accessToken = token;
  return token;
}

function requireToken() {
  if (!mapboxState.accessToken) {
    throw new Error('Mapbox was used before it had an access token.');
  }
}

export function setTelemetryEnabled(enabled) {
  requireToken();
  telemetrySettings.push(enabled);
}

export function addCustomHeader(name, value, options) {
  mapboxState.headers.set(name, { value, pattern: options?.urlRegexp ?? '.*' });
}

/** What a request to this address would carry. Android matches the whole of it. */
export function headersSentTo(url) {
  return Object.fromEntries(
    [...mapboxState.headers]
      .filter(([, { pattern }]) => new RegExp(`^(?:${pattern})$`).test(url))
      .map(([name, { value }]) => [name, value]),
  );
}

class FakePack {
  completed = 0;
  required = 0;
  active = true;
  canPause = true;
  listener;

  constructor(
    readonly options,
    readonly isLegacy,
  ) {}

  get counts() {
    const percentage = Math.ceil((100 * this.completed) / this.required);
    const legacyState = percentage === 100 ? 2 : Number(this.active);
    const state = this.completed === this.required ? 'complete' : 'active';
    return {
      name: this.options.name,
      state: this.isLegacy ? legacyState : state,
      percentage,
      completedResourceCount: this.completed,
      requiredResourceCount: this.required,
      completedResourceSize: this.completed * RESOURCE_BYTES,
    };
  }

  /** Stands for the network: brings the download this far, if it can run. */
  receive(completed, required) {
    const { styleURL } = this.options;
    const isReachable =
      styleURL.startsWith('mapbox://') ||
      (this.isLegacy && 'Authorization' in headersSentTo(styleURL));
    if (this.active && isReachable) {
      Object.assign(this, { completed, required });
    }
    if (this.active) {
      this.listener?.(this, this.counts);
    }
  }

  /** The library gives up. A legacy pack tells no one. */
  fail(message) {
    this.active = false;
    this.onError?.(this, { name: this.options.name, message });
  }

  async status() {
    // Android replaces its record of a tile store pack, and with it the means to cancel.
    this.canPause = this.isLegacy;
    return this.counts;
  }

  async pause() {
    if (!this.canPause) {
      throw new Error(`Offline pack: ${this.options.name} already cancelled`);
    }
    this.active = false;
    this.canPause = this.isLegacy;
  }

  async resume() {
    requireToken();
    this.active = true;
    this.canPause = true;
  }
}

function manager(isLegacy) {
  const find = name => {
    const pack = mapboxState.packs.get(name);
    return pack?.isLegacy === isLegacy ? pack : undefined;
  };
  return {
    async createPack(options, listener, onError) {
      requireToken();
      const { name, styleURL, bounds, minZoom, maxZoom } = options;
      const [[west, south], [east, north]] = bounds;
      if (!name || !styleURL || !(minZoom <= maxZoom)) {
        throw new Error('A pack needs a name, a style and both zooms.');
      }
      if (!(west < east && south < north)) {
        throw new Error('Bounds are south-west, then north-east.');
      }
      if (find(name)) {
        throw new Error(`Offline pack with name ${name} already exists.`);
      }
      const pack = new FakePack(options, isLegacy);
      Object.assign(pack, isLegacy ? {} : { listener, onError });
      mapboxState.packs.set(name, pack);
    },

    getPack: async name => find(name),

    async deletePack(name) {
      const pack = find(name);
      if (
        pack?.active &&
        !(pack.completed && pack.completed === pack.required)
      ) {
        throw new Error('A pack must be paused before it is deleted.');
      }
      if (pack) {
        mapboxState.packs.delete(name);
      }
    },
  };
}

export const offlineManagerLegacy = manager(true);

export const offlineManager = {
  ...manager(false),
  async subscribe(name, listener, onError) {
    Object.assign(mapboxState.packs.get(name), { listener, onError });
  },
  unsubscribe(name) {
    const pack = mapboxState.packs.get(name);
    if (pack) {
      pack.listener = pack.onError = undefined;
    }
  },
};
