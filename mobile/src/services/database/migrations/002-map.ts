function addColumns(tables: string[], columns: string[]): string[] {
  return tables.flatMap(table =>
    columns.map(column => `ALTER TABLE ${table} ADD COLUMN ${column}`),
  );
}

/** The twins hold only a crew's unsent work, too little to index. */
export const mapSchema: readonly string[] = [
  ...addColumns(
    ['assets', 'pendingAssets'],
    ['band INTEGER', 'searchText TEXT'],
  ),
  ...addColumns(
    ['waterLines', 'pendingWaterLines'],
    [
      'band INTEGER',
      'reach REAL',
      'startLng REAL',
      'startLat REAL',
      'endLng REAL',
      'endLat REAL',
    ],
  ),
  'CREATE INDEX assetsByPlace ON assets (band, lng)',
  'CREATE INDEX waterLinesByPlace ON waterLines (band, startLng)',
];
