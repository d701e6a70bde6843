export const offlineAreasSchema: readonly string[] = [
  `CREATE TABLE offlineAreas (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    sourceId TEXT NOT NULL,
    bbox TEXT NOT NULL,
    minZoom INTEGER NOT NULL,
    maxZoom INTEGER NOT NULL,
    tileCount INTEGER NOT NULL,
    state TEXT NOT NULL,
    done INTEGER NOT NULL,
    total INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    downloadedAt TEXT
  )`,
  // One row: the server's last answer about its basemap, for starting offline.
  'CREATE TABLE basemapOffer (id INTEGER PRIMARY KEY, json TEXT NOT NULL)',
];
