import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { metresBetween } from '@waterops/domain';
import { publicData } from '../../../scripts/public-data';
import { causes, counts, emptyCity, pick } from './support/city';
import { testWithGdal } from './support/gdal';

jest.setTimeout(60_000);

(existsSync(publicData) ? describe : describe.skip)(
  'published networks',
  () => {
    let city;
    beforeEach(async () => {
      city = await emptyCity();
    });
    const load = (file, as, options = {}) =>
      city.importPath(join(publicData, file), { as, ...options });

    test('Narok: zones from polygons, DN sizes and lines in several parts', async () => {
      const options = {
        zone: undefined,
        defaultZone: 'north',
        skipInvalid: true,
      };
      const zones = await load('narok/dma.geojson', 'zone');
      const valves = await load('narok/valve.geojson', 'valve', options);
      const pipes = await load('narok/pipeline.geojson', 'line', options);
      expect([zones, valves, pipes].map(counts)).toEqual([
        { added: 28 },
        { added: 1486 },
        { added: 3611, invalid: 1 },
      ]);
      expect(causes(pipes)[0]).toContain('has no position');
      expect((await city.lines())[0]).toMatchObject({
        code: 'L-0',
        attributes: { material: 'HDPE', fid: '0' },
        diameterMm: 63,
        zoneId: 'mas',
      });
      const airValves = (await city.assets()).filter(
        ({ kind }) => kind !== 'shutoff',
      );
      expect(pick(airValves, 'kind', 'kindLabel')).toEqual(
        Array(158).fill(['air', 'Air Valve']),
      );
      expect(
        counts(await load('narok/pipeline.geojson', 'line', options)),
      ).toEqual({ unchanged: 3611, invalid: 1 });
    });

    test('Rwanda: heights, and no status or zone', async () => {
      // A model writes TCV for any valve that can be throttled, so only the utility knows.
      const options = { value: [['kind', 'tcv', 'shutoff']] };
      expect(
        [
          await load('rwanda/valves.geojson', 'valve', options),
          await load('rwanda/reservoirs.geojson', 'well'),
          await load('rwanda/pipes.geojson', 'line'),
        ].map(counts),
      ).toEqual([{ added: 9 }, { added: 2 }, { added: 58 }]);
    });

    testWithGdal('Giswater: a projected network near Barcelona', async () => {
      const options = { value: [['kind', 'GREENVALVEDN110 PN16', 'other']] };
      expect(
        [
          await load('giswater/valves.geojson', 'valve', options),
          await load('giswater/wells.geojson', 'well'),
          await load('giswater/arcs.geojson', 'line'),
        ].map(counts),
      ).toEqual([{ added: 52 }, { added: 2 }, { added: 269 }]);
      for (const asset of await city.assets()) {
        expect(metresBetween(asset, { lat: 41.34, lng: 2.035 })).toBeLessThan(
          2e3,
        );
      }
    });

    test('Net3 needs no options', async () => {
      expect(
        [
          await load('net3/valves.geojson', 'valve'),
          await load('net3/lines.geojson', 'line'),
        ].map(counts),
      ).toEqual([{ added: 40 }, { added: 119 }]);
    });

    testWithGdal(
      'Zaatari: the boreholes are the same in three formats',
      async () => {
        const boreholes = (format, column, map = {}) =>
          load(`zaatari/CampFacilities_2017_02.${format}`, 'well', {
            map: { code: column, ...map },
            where: [1, 2, 3].map(number => [column, `Borehole ${number}`]),
          });
        const districts = await load(
          'zaatari/DistrictBoundaries_2016_12.shp.zip',
          'zone',
          { map: { code: 'NAME_SHORT', name: 'NAME_EN' } },
        );
        expect(counts(districts)).toEqual({ added: 12 });
        expect(
          [
            await boreholes('kml', 'name'),
            await boreholes('geojson', 'NAME_EN', { name: 'NAME_EN' }),
            await boreholes('shp.zip', 'NAME_EN', { name: 'NAME_EN' }),
          ].map(counts),
        ).toEqual([{ added: 3 }, { changed: 3 }, { unchanged: 3 }]);
        // Only the attributes were new, since the KML has none.
        expect(counts(await boreholes('kml', 'name'))).toEqual({
          unchanged: 3,
        });
        await boreholes('shp.zip', 'NAME_EN', { name: 'NAME_AR' });
        expect(pick(await city.assets(), 'code', 'name')).toEqual(
          [1, 2, 3].map(number => [`BOREHOLE-${number}`, `البئر ${number}`]),
        );
      },
    );
  },
);
