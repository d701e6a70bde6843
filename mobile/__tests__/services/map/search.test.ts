import { SEARCH_LIMIT, searchAssets } from '../../../src/services/database/map';
import { asset, deviceWith } from './network';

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
