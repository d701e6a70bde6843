import { traceDry } from '../../src';
import {
  dryAt,
  grid,
  inlet,
  line,
  lineCodes,
  place,
  sourceOf,
  valve,
  well,
} from './network';

/** Fed from the west. A burst at the origin cuts off all that lies east of valve E. */
const town = ({ east = {}, source = {} } = {}) => [
  well('WELL', [-300, 0], source),
  line('MAIN', [-300, 0], [300, 0]),
  { ...line('HILL', [300, 0], [300, 400]), zoneId: 'hill' },
  valve('W', [-60, 0]),
  valve('E', [100, 0], east),
];
const loop = line('LOOP', [-200, 0], [-200, 400], [300, 400]);
const closedByCrew = { status: 'closed', statusAt: '2027-01-01T00:00:00Z' };

async function dryLines(records, options) {
  const dry = await dryAt(records, [0, 0], options);
  return dry.outcome === 'traced' ? lineCodes(dry) : dry.outcome;
}

test('gives the parts that go dry, with their length and zones', async () => {
  const dry = await dryAt(town(), [0, 0]);
  expect(lineCodes(dry)).toEqual(['HILL', 'MAIN']);
  expect(dry.metres).toBeCloseTo(600, 0);
  expect(dry.zoneIds).toEqual(['hill', 'town']);
});

test.each([
  ['shutoff', ['HILL', 'LOOP', 'MAIN']],
  ['control', ['HILL', 'LOOP', 'MAIN']],
  ['washout', []],
  ['air', []],
])(
  'a closed %s valve on the other way round leaves dry %j',
  async (kind, lines) => {
    const other = valve('OTHER', [0, 400], { kind, status: 'closed' });
    expect(await dryLines([...town(), loop, other])).toEqual(lines);
  },
);

test('an inlet is a source, and so is a well of unknown status', async () => {
  const feed = inlet('FEED', [300, 600], [300, 400]);
  expect(await dryLines([...town(), feed])).toEqual([]);
  expect(await dryLines(town({ source: { status: 'unknown' } }))).toEqual([
    'HILL',
    'MAIN',
  ]);
});

test('a burst on an inlet cuts off what lies past its valve', async () => {
  const records = [
    inlet('FEED', [-100, 0], [100, 0]),
    valve('IN', [50, 0]),
    line('TOWN', [100, 0], [100, 300]),
  ];
  expect(await dryLines(records)).toEqual(['FEED', 'TOWN']);
});

test('cannot tell where no pipe leads to a source', async () => {
  const stopped = town({ source: { status: 'stopped' } });
  expect(await dryLines(stopped)).toBe('noSource');
  expect(await dryLines([...stopped, well('APART', [0, 900])])).toBe(
    'noSource',
  );
});

test('the answer holds while the crew shuts the section off', async () => {
  const closed = town({ east: closedByCrew });
  expect(await dryLines(closed)).toEqual(['HILL', 'MAIN']);
  expect(await dryLines(closed, { shut: ['E'] })).toEqual(['HILL', 'MAIN']);
  const stopped = town({ source: { ...place([20, 0]), status: 'stopped' } });
  expect(await dryLines(stopped, { shut: ['WELL'] })).toEqual(['HILL', 'MAIN']);
});

test('lines that had no water before lose none', async () => {
  const keptShut = { ...closedByCrew, normalStatus: 'closed' };
  expect(await dryLines(town({ east: keptShut }))).toEqual([]);
  expect(await dryLines(town({ east: closedByCrew }), { shut: [] })).toEqual(
    [],
  );
  expect(
    await dryLines([...town(), valve('UP', [-200, 0], closedByCrew)]),
  ).toEqual([]);
});

test('a far source costs the road to it, also past a nearer well that feeds nothing', async () => {
  const city = grid(60, 100);
  const source = sourceOf([
    ...city,
    valve('A', [520, 500]),
    valve('B', [580, 500]),
    well('APART', [750, 750]),
    well('FAR', [5_900, 5_900]),
  ]);
  const dry = await traceDry(source, { at: place([550, 500]) });
  expect(dry.stretches).toEqual([]);
  expect(source.supplied.size).toBeLessThan(city.length / 5);
});
