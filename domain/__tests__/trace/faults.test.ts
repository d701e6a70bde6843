import { findFaults, metresBetween } from '../../src';
import { grid, inlet, line, place, sourceOf, valve, well } from './network';

const sound = [
  line('MAIN', [-300, 0], [0, 0], [300, 0]),
  line('CROSS', [0, -200], [0, 0], [0, 200]),
  line('TEE', [200, 0.4], [200, 100]),
  valve('E', [100, 0]),
  valve('W', [-100, 0]),
  well('WELL', [-300, 0]),
];

async function faultsWith(...records) {
  const faults = await findFaults(sourceOf([...sound, ...records]));
  return faults.map(({ kind, code, otherCode, metres }) =>
    [kind, code, otherCode, metres?.toFixed(0)].filter(Boolean).join(' '),
  );
}

test('a sound network has none, and neither has an empty one', async () => {
  const retired = { ...line('OLD', [50, 1], [50, 90]), retired: true };
  const bypass = line('BYPASS', [90, 0], [90, 2], [110, 2], [110, 0]);
  expect(await faultsWith(retired, bypass)).toEqual([]);
  expect(await findFaults(sourceOf([]))).toEqual([]);
});

test('an end that falls short or runs over is a near miss, placed at the end', async () => {
  const links = [
    line('SHORT', [0, 100], [-200, 100], [-200, 2]),
    line('OVER', [0, -100], [-250, -100], [-250, 1]),
  ];
  expect(await faultsWith(...links)).toEqual([
    'near_miss OVER MAIN 1',
    'near_miss SHORT MAIN 2',
  ]);
  const [{ at }] = await findFaults(sourceOf([...sound, ...links]));
  expect(metresBetween(at, place([-250, 1]))).toBeLessThan(0.01);
});

test('ends that face each other are one near miss', async () => {
  expect(await faultsWith(line('LINK', [0, 100], [198, 100]))).toHaveLength(1);
});

test('a valve or well on no line is listed, with the line beside it if there is one', async () => {
  expect(
    await faultsWith(
      valve('NEAR', [50, 8]),
      valve('FAR', [5_000, 5_000], { kind: 'air' }),
      well('DRY', [-50, 2]),
    ),
  ).toEqual([
    'valve_off_line FAR',
    'valve_off_line NEAR MAIN 8',
    'well_off_line DRY MAIN 2',
  ]);
});

test('a valve where lines only cross is listed', async () => {
  const over = line('OVER', [0, 50], [100, 50], [100, -50]);
  expect(await faultsWith(over)).toEqual(['valve_on_crossing E']);
});

test('valves or wells at one place are listed, but not neighbours or a valve at a well', async () => {
  expect(
    await faultsWith(
      valve('E2', [100, 0]),
      valve('E3', [100.3, 0], { kind: 'air' }),
      valve('NEXT', [-101, 0]),
      valve('OLD', [-100, 0], { retired: true }),
      valve('HEAD', [-300, 0]),
      well('WELL2', [-300, 0]),
    ),
  ).toEqual([
    'valves_at_one_place E E2 0',
    'valves_at_one_place E E3 0',
    'wells_at_one_place WELL WELL2 0',
  ]);
});

test('two valves are at one place wherever the map’s squares part', async () => {
  const pairs = [-125, 125].flatMap(x => [
    valve(`A${x}`, [x - 0.2, 0]),
    valve(`B${x}`, [x + 0.2, 0]),
  ]);
  const middle = [valve('N', [0, 50]), valve('S', [0, -50]), well('X', [0, 9])];
  expect(await faultsWith(...pairs, ...middle)).toEqual([
    'valves_at_one_place A-125 B-125 0',
    'valves_at_one_place A125 B125 0',
  ]);
});

test.each([
  [
    'the same points',
    [
      [200, 0.4],
      [200, 100],
    ],
    100,
  ],
  [
    'other points, backwards',
    [
      [200.2, 100],
      [200.1, 30],
      [200.2, 0.4],
    ],
    100,
  ],
  [
    'a part of it',
    [
      [200, 40],
      [200, 70],
    ],
    30,
  ],
  [
    'an overlap at its end',
    [
      [200, 80],
      [200, 150],
    ],
    20,
  ],
])('a line drawn twice is found from %s', async (_, path, metres) => {
  expect(await faultsWith(line('TWIN', ...path))).toEqual([
    `drawn_twice TEE TWIN ${metres}`,
  ]);
});

test('lines apart from the rest are an island, unless they have a source', async () => {
  const apart = [
    line('A', [0, 500], [200, 500]),
    line('B', [200, 500], [200, 550]),
    valve('V', [100, 500]),
  ];
  expect(await faultsWith(...apart)).toEqual(['island A 250']);
  expect(await faultsWith(...apart, well('OWN', [0, 500]))).toEqual([]);
  expect(await faultsWith(...apart, inlet('IN', [0, 600], [0, 500]))).toEqual(
    [],
  );
});

test('a section is unbounded if its valves stop nothing, or it is too large to trace', async () => {
  expect(
    await faultsWith(
      line('A', [-0.4, 500], [200, 500]),
      well('OWN', [0, 500]),
      valve('AIR', [100, 500], { kind: 'air' }),
      valve('END', [200, 500]),
    ),
  ).toEqual(['unbounded_section A 200']);
  const large = [
    ...grid(51, 30),
    line('SPUR', [0, 0], [-50, 0]),
    valve('V', [-20, 0]),
  ];
  expect(await findFaults(sourceOf(large))).toMatchObject([
    { kind: 'unbounded_section', lines: 5_203 },
  ]);
});

test('a line with a point on the other side of the earth is listed where it belongs', async () => {
  const stray = line('STRAY', [0, 0], [0, -200]);
  stray.points[0] = { lat: 0, lng: 0 };
  const [fault, ...others] = await findFaults(sourceOf([...sound, stray]));
  expect([fault.kind, others]).toEqual(['stray_point', []]);
  expect(metresBetween(fault.at, place([0, -200]))).toBeLessThan(0.01);
});
