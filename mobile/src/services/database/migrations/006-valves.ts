import { addColumns, tableWithTwin } from './steps';

export const valvesSchema: readonly string[] = [
  ...addColumns(['zones'], ['boundary TEXT']),
  ...addColumns(
    ['assets', 'pendingAssets'],
    [
      'kind TEXT',
      'kindLabel TEXT',
      'normalStatus TEXT',
      'diameterMm INTEGER',
      'turns REAL',
      'closes TEXT',
      'locationNote TEXT',
      'attributes TEXT',
      'condition TEXT',
      'checkedAt TEXT',
    ],
  ),
  ...addColumns(
    ['waterLines', 'pendingWaterLines'],
    ['inlet INTEGER NOT NULL DEFAULT 0', 'attributes TEXT'],
  ),
  ...tableWithTwin(
    'Checks',
    `assetId TEXT NOT NULL, condition TEXT NOT NULL, turns REAL, note TEXT,
      createdBy TEXT NOT NULL, createdAt TEXT NOT NULL`,
  ),
  'CREATE INDEX checksByAsset ON checks (assetId, createdAt)',
  "CREATE INDEX wells ON assets (type) WHERE type = 'well'",
  'CREATE INDEX inlets ON waterLines (inlet) WHERE inlet = 1',
];
