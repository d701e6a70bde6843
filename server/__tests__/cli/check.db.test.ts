import { cityOn } from '../files/support/city';
import { openScratchStore, scratchDatabase } from '../support/database';
import { waterops } from '../support/processes';
import { addNorthAndSouth } from '../support/staff';

jest.setTimeout(60_000);

test('lists nothing for an empty city, and then each fault with its place in both formats', async () => {
  const database = await scratchDatabase();
  const city = cityOn(await openScratchStore(database));
  await addNorthAndSouth(city.store);
  expect(await waterops(database, ['check'])).toMatchObject({
    code: 0,
    stdout: 'kind,code,otherCode,metres,lines,lat,lng,description\n',
    stderr: 'No faults found.\n',
  });

  await city.import(
    'lines.csv',
    `code,geometry
MAIN,"LINESTRING(-77 -12.01, -77 -11.99)"
LOOSE,"LINESTRING(-77.00001 -12.005, -77.002 -12.005)"`,
    { as: 'line' },
  );
  await city.import(
    'valves.csv',
    'code,lat,lng\nV-ON,-12,-77\nV-OFF,-12.002,-77.00005',
  );

  const csv = await waterops(database, ['check', '--format', 'csv']);
  const [columns, ...lines] = csv.stdout
    .trim()
    .split('\n')
    .map(line => line.split(','));
  const rows = lines.map(cells =>
    Object.fromEntries(cells.map((cell, n) => [columns[n], cell])),
  );
  expect(rows).toMatchObject([
    {
      kind: 'near_miss',
      lat: '-12.005',
      lng: '-77.00001',
      description: 'Line LOOSE ends 1.09 m from line MAIN without joining it.',
    },
    { kind: 'valve_off_line', code: 'V-OFF', otherCode: 'MAIN' },
    { kind: 'island', code: 'LOOSE', lines: '1', metres: '217' },
    { kind: 'unbounded_section', code: 'LOOSE' },
  ]);
  expect([csv.code, csv.stderr]).toEqual([
    0,
    'Faults: 1 near_miss, 1 valve_off_line, 1 island, 1 unbounded_section.\n',
  ]);

  const { stdout } = await waterops(database, ['check', '--format', 'geojson']);
  expect(JSON.parse(stdout).features).toMatchObject(
    rows.map(({ kind, code, lat, lng }) => ({
      properties: { kind, code },
      geometry: { type: 'Point', coordinates: [Number(lng), Number(lat)] },
    })),
  );
});
