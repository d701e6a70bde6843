import { storedNetwork } from '../../src/trace/storedNetwork';
import { cityOn } from '../files/support/city';
import {
  onPostgres,
  openScratchStore,
  scratchDatabase,
} from '../support/database';
import { waterops } from '../support/processes';
import { addNorthAndSouth } from '../support/staff';

jest.setTimeout(60_000);

// South of the equator and west of Greenwich, so that both coordinates are negative.
const lines = rows =>
  [
    'code,geometry',
    ...rows.map(([code, path]) => `${code},"LINESTRING(${path})"`),
  ].join('\n');

let database, city;
beforeAll(async () => {
  database = await scratchDatabase();
  city = cityOn(await openScratchStore(database));
  await addNorthAndSouth(city.store);
  await city.import(
    'lines.csv',
    lines([
      ['TRUNK', '-77 -12.1, -77 -11.9'],
      ['SPUR', '-77 -12, -76.998 -12'],
      ['STRAY', '-77.00001 -12.0005, -77.002 -12.0005'],
      ['HILL', '-77 -11.95, -76.999 -11.95'],
      ['ALONE', '-77.02 -12, -77.021 -12'],
    ]),
    { as: 'line' },
  );
  await city.import(
    'valves.csv',
    'code,lat,lng,status\nV-S,-12.002,-77,closed\nV-N,-11.999,-77,open',
  );
  await city.import(
    'wells.csv',
    'code,lat,lng,status\nW-ON,-12,-76.998,running\nW-OFF,-12,-76.999,stopped\nW-MAYBE,-12,-76.9985,unknown',
    { as: 'well' },
  );
});

const trace = (...args) => waterops(database, ['trace', ...args]);

test('prints the codes as JSON, and its warnings apart', async () => {
  const { code, stdout, stderr } = await trace(
    '--at',
    '-12.0001,-77',
    '--json',
  );
  expect(code).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    valves: ['V-N', 'V-S'],
    wells: ['W-ON'],
    lines: ['SPUR', 'TRUNK'],
    dry: ['HILL'],
  });
  expect(stderr.trim().split('\n')).toEqual([
    'warning: Well W-MAYBE is in the section, and may be running.',
    'warning: Line STRAY ends close to line TRUNK without joining it, at -12.000500,-77.000010.',
  ]);
});

test('prints a list for a person, and calls it advice', async () => {
  const { stdout } = await trace('--at', '-12.0001, -77');
  expect(stdout).toMatch(/V-N +122 m +open.*\n +V-S +210 m +closed/);
  expect(stdout).toMatch(/Wells to stop\n +W-ON/);
  expect(stdout).toMatch(
    /Also without water \(110\d\d m, in north\): HILL, TRUNK/,
  );
  expect(stdout).toContain('advice');
});

test('says when no valve bounds the section, and when no source is known', async () => {
  const { code, stdout, stderr } = await trace('--at=-12,-77.0205', '--json');
  expect([code, JSON.parse(stdout)]).toMatchObject([
    0,
    { valves: [], dry: null },
  ]);
  expect(stderr).toContain('No valve bounds this section');
});

test.each([
  ['-77,-12', 'no water line within 25 m'],
  ['-12', 'a latitude and a longitude'],
  ['-12,0,-77,0', 'a latitude and a longitude'],
  ['91,0', 'a latitude and a longitude'],
])('fails at %s', async (at, cause) => {
  const { code, stdout, stderr } = await trace('--at', at, '--json');
  expect([code, stdout]).toEqual([1, '']);
  expect(stderr).toContain(cause);
});

test('finds a line where it was moved to, and no others', async () => {
  const around = async lng =>
    (
      await storedNetwork(city.store).linesIn([
        lng - 0.001,
        -12.051,
        lng + 0.001,
        -12.049,
      ])
    ).map(line => line.code);
  await city.import(
    'moved.csv',
    lines([['ALONE', '-77.03 -12.05, -77.031 -12.05']]),
    { as: 'line' },
  );
  expect([
    await around(-77.03),
    await around(-77),
    await around(-77.02),
  ]).toEqual([['ALONE'], ['TRUNK'], []]);
});

(onPostgres ? test.skip : test)(
  'reads through the indexes of place',
  async () => {
    const queries = [];
    const db = city.store.db.withPlugin({
      transformQuery({ node }) {
        queries.push(node);
        return node;
      },
      transformResult: async ({ result }) => result,
    });
    const network = storedNetwork({ ...city.store, db });
    await network.linesIn([0, 0, 1, 1]);
    await network.assetsIn([0, 0, 1, 1]);
    const plans = [];
    for (const node of queries) {
      const compiled = db.getExecutor().compileQuery(node, { queryId: '' });
      const { rows } = await city.store.db.executeQuery({
        ...compiled,
        sql: `explain query plan ${compiled.sql}`,
      });
      plans.push(...rows.map(({ detail }) => detail));
    }
    expect(plans.join('\n')).toMatch(
      /lines_by_place \(heightClass=\? AND south>[^]*assets_by_place/,
    );
    expect(plans.join('\n')).not.toContain('SCAN');
  },
);
