import { codeInput, searchMatcher } from '@waterops/domain';
import {
  SEARCH_LIMIT,
  searchAssets,
  searchNetwork,
} from '../../../src/services/database/map';
import { asset, CENTRE, deviceWith, line } from './network';

async function found(assets, text) {
  const results = await searchAssets(await deviceWith({ assets }), text);
  return results.map(({ code }) => code);
}

test('codes come before names, and closer matches first', async () => {
  const assets = [
    asset('A-1', { name: 'Old rev-12 chamber' }),
    asset('A-2', { name: 'Beside V-123' }),
    asset('A-3', { name: 'Beside V-12' }),
    asset('PRV-12'),
    asset('V-120'),
    asset('V12'),
    asset('V-12'),
    asset('V-13'),
  ];
  expect(await found(assets, 'v-12')).toEqual([
    'V-12',
    'V12',
    'V-120',
    'PRV-12',
    'A-3',
    'A-2',
    'A-1',
  ]);
});

test('the wanted code leads a list that is cut short', async () => {
  const assets = Array.from({ length: 1_300 }, (_, n) => asset(`V-${n}`));
  for (const text of ['V-12', '12', 'v12', 'v 12']) {
    const codes = await found(assets, text);
    expect([codes[0], codes.length]).toEqual(['V-12', SEARCH_LIMIT]);
  }
});

test.each([
  ['v-١٢', 'V-12'],
  [' V-۱۲ ', 'V-12'],
  ['مدرسه', 'V-12'],
  ['الامل', 'V-12'],
  ['مَدْرَسَة الأَمَل', 'V-12'],
  ['مستشفي', 'W-7'],
  ['road MILL', 'V-3'],
  ['écluse', 'V-3'],
])('"%s" finds %s', async (text, code) => {
  const assets = [
    asset('V-12', { name: 'محبس مدرسة الأمل' }),
    asset('W-7', { name: 'بئر المستشفى' }),
    asset('V-3', { name: 'Mill Road Écluse' }),
  ];
  expect(await found(assets, text)).toEqual([code]);
});

test.each(['', '  ', '-', '%', '_', "' OR 1 = 1 --", '?', 'x '.repeat(5_000)])(
  'text that names nothing finds nothing (%#)',
  async text => {
    expect(await found([asset('V-1')], text)).toEqual([]);
  },
);

test('retired assets are left out, and an unsent rename counts', async () => {
  const assets = [
    asset('V-1', { name: 'Market', retired: true }),
    asset('V-2', { name: 'Market' }),
    asset('V-2', { name: 'School', unsent: 'pending' }),
    asset('V-3', { name: 'Market', unsent: 'pending' }),
  ];
  expect(await found(assets, 'market')).toEqual(['V-3']);
  expect(await found(assets, 'v-')).toEqual(['V-2', 'V-3']);
});

test.each([
  ['بير', 'بئر الحدائق'],
  ['اللولو', 'شارع اللؤلؤ'],
  ['عبدالله', 'حي عبد الله'],
  ['عبد الله', 'حي عبدالله'],
  ['مسئول', 'مكتب المسؤول'],
  ['الزهراء', 'حي الزهرا'],
  ['ﺑﺌﺮ', 'بئر الحدائق'],
  ['millroad', 'Mill Road'],
])('"%s" finds "%s", on the map and in a picker', async (text, name) => {
  const assets = [asset('V-1', { name }), asset('V-2', { name: 'محبس السوق' })];
  expect(await found(assets, text)).toEqual(['V-1']);
  expect(assets.map(one => one.name).filter(searchMatcher(text))).toEqual([
    name,
  ]);
});

test('what search ignores is still refused in a code', () => {
  expect(
    ['V 12', 'V-12ء', 'v-١٢'].map(code => codeInput.safeParse(code).data),
  ).toEqual([undefined, undefined, 'V-12']);
});

describe('on the map', () => {
  async function results(text) {
    const points = [CENTRE, { lat: 32, lng: 36 }];
    const db = await deviceWith({
      zones: [{ id: 'north', name: 'Upper Town · المئذنة', boundary: [] }],
      assets: [asset('V-12', { name: 'Upper Well 12' })],
      waterLines: [
        line('L-120', points),
        line('L-12', points),
        line('L-121', points, { retired: true }),
      ],
    });
    return (await searchNetwork(db, text)).map(
      one => (one.asset ?? one.line)?.code ?? one.zone?.id ?? one.place,
    );
  }

  test.each([
    ['l-12', ['L-12', 'L-120', 'V-12']],
    ['L ١٢', ['L-12', 'L-120', 'V-12']],
    ['12', ['V-12', 'L-12', 'L-120']],
    ['upper', ['north', 'V-12']],
    ['الميذنه', ['north']],
    ['-', []],
  ])('"%s" finds lines and zones too', async (text, expected) => {
    expect(await results(text)).toEqual(expected);
  });

  test.each([
    '31.95, 35.9',
    '31.95,35.9',
    '(31.95 35.9)',
    '31,95 35,9',
    '31,95, 35,9',
    '31,95;35,9',
    '٣١٫٩٥، ٣٥٫٩',
    '\u206631.950000, 35.900000\u2069',
    `31°57'00"N 35°54'00"E`,
    `31° 57' 0" N, 35° 54' 0" E`,
    '35.9 E, 31.95 N',
    'N 31.95 E 35.9',
    'geo:31.95,35.9?z=17',
    'https://maps.example/?q=31.95%2C35.9',
  ])('%s is a place', async text => {
    expect(await results(text)).toEqual([{ lat: 31.95, lng: 35.9 }]);
  });

  test.each(['31.95', '31,95', '31 35', '91.5, 35.9', '31.95, 35.9, 12.5'])(
    '%s is not',
    async text => {
      expect(await results(text)).toEqual([]);
    },
  );
});
