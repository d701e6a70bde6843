import { causes, pick } from './city';

export const valves = [
  { code: 'V-1', name: 'محبس السوق', status: 'Opened', x: 35.91, y: 31.95 },
  { code: 'V-2', name: 'School gate', status: 'مغلق', x: 35.925, y: 31.961 },
];
const EXPECTED = [
  ['V-1', 'محبس السوق', 'open', 31.95, 35.91],
  ['V-2', 'School gate', 'closed', 31.961, 35.925],
];

export async function expectTwoValves(city, summary) {
  expect(causes(summary)).toEqual([]);
  expect(
    pick(await city.assets(), 'code', 'name', 'status', 'lat', 'lng'),
  ).toEqual(EXPECTED);
}
