import { addColumns } from './steps';

/** The twins hold only a crew's unsent work, too little to index. */
export const mapSchema: readonly string[] = [
  ...addColumns(
    ['assets', 'pendingAssets'],
    ['band INTEGER', 'cell INTEGER', 'searchText TEXT'],
  ),
  ...addColumns(
    ['waterLines', 'pendingWaterLines'],
    [
      'band INTEGER',
      'reach INTEGER',
      'straddle INTEGER',
      'startX INTEGER',
      'startY INTEGER',
      'endX INTEGER',
      'endY INTEGER',
    ],
  ),
  'CREATE INDEX assetsByPlace ON assets (band, cell)',
  'CREATE INDEX waterLinesByPlace ON waterLines (band, startX, reach, straddle, diameterMm)',
];
