const TIMEOUT_MS = 60_000;

let mapToken = '';

export function setMapToken(token: string): void {
  mapToken = token;
}

/** A tile or glyph file from our server. It is empty where there is nothing to draw. */
export async function fetchMapFile(
  path: string,
  signal: AbortSignal,
  cache: RequestCache = 'default',
): Promise<ArrayBuffer> {
  const response = await fetch(path, {
    headers: { Authorization: `Bearer ${mapToken}` },
    redirect: 'error',
    cache,
    signal: AbortSignal.any([signal, AbortSignal.timeout(TIMEOUT_MS)]),
  });
  // A captive portal answers everything with a page, which must never be kept as a tile.
  const [type] = (response.headers.get('content-type') ?? '').split(';');
  const isMapFile =
    response.status === 204 || /^(image\/|application\/x-protobuf)/.test(type);
  if (!response.ok || !isMapFile) {
    throw new Error(`HTTP ${response.status} ${type}`);
  }
  return response.arrayBuffer();
}
