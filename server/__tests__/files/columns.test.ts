import { causes, emptyCity, pick } from './support/city';

let city;
beforeEach(async () => {
  city = await emptyCity();
});

test("a zone's name or code is not taken for a valve's", async () => {
  await city.import('a.csv', 'code,zone_name,lat,lng\nV-1,South,1,2');
  expect(pick(await city.assets(), 'name', 'zoneId')).toEqual([
    ['V-1', 'south'],
  ]);
  await expect(
    city.import('a.csv', 'zone_code,lat,lng\nsouth,1,2'),
  ).rejects.toThrow('--map code=COLUMN');
});

test('the mark that a GIS writes for an empty cell erases nothing', async () => {
  const header = 'code,name,zone,lat,lng';
  await city.import('a.csv', `${header}\nV-1,Market,,1,2`);
  const summary = await city.import(
    'a.csv',
    `${header}\nV-1,<Null>,NULL,1,2\nNULL,Mill,,1,2`,
    { skipInvalid: true },
  );
  expect(causes(summary)).toEqual(['3: has no code']);
  expect(pick(await city.assets(), 'name')).toEqual([['Market']]);
});

test('a diameter is in inches where its heading says so', async () => {
  const line = 'LINESTRING (1 2, 1.1 2)';
  await city.import('a.csv', `code;Diameter (in);wkt\nP-1;4;${line}`, {
    as: 'line',
  });
  await city.import('a.csv', `code;Main;wkt\nP-2;40;${line}`, {
    as: 'line',
    map: { diameter: 'Main' },
  });
  expect(pick(await city.lines(), 'diameterMm')).toEqual([[102], [40]]);
});
