import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { metresBetween, traceSection } from '@waterops/domain';
import Papa from 'papaparse';
import { sampleFiles } from '../../../scripts/public-data';
import { storedNetwork } from '../../src/trace/storedNetwork';
import { emptyCity, pick } from './support/city';
import { describeWithGdal } from './support/gdal';

jest.setTimeout(60_000);

(existsSync(sampleFiles) ? describeWithGdal : describe.skip)(
  'sample files',
  () => {
    async function cityWith(...files) {
      const city = await emptyCity();
      for (const [name, options] of files) {
        await city.importPath(join(sampleFiles, name), options);
      }
      return city;
    }

    test('each national grid lands in its place with no option', async () => {
      const table = readFileSync(
        join(sampleFiles, 'grids/expected.csv'),
        'utf8',
      );
      const { data } = Papa.parse(table.trim(), {
        header: true,
        dynamicTyping: true,
      });
      expect(data).not.toEqual([]);
      for (const { file, ...place } of data) {
        const [valve] = await (await cityWith([`grids/${file}`])).assets();
        expect(metresBetween(valve, place)).toBeLessThan(0.05);
      }
    });

    test.each([
      'cpg-88596.zip',
      'table-in-description.kml',
      'unzipped',
      'unzipped/valves.shp',
      'valves.esri.json',
      'valves.gdb.zip',
      'valves.gpkg',
    ])('%s holds two valves', async name => {
      const city = await cityWith([`formats/${name}`]);
      expect(
        pick(await city.assets(), 'code', 'name', 'status', 'lat', 'lng'),
      ).toEqual([
        ['V-1', 'محبس السوق', 'closed', 31.95, 35.91],
        ['V-2', 'محبس المدرسة', 'open', 31.951, 35.912],
      ]);
    });

    test.each([
      ['cross', {}, 35.9015, ['V-E', 'V-N', 'V-S', 'V-W']],
      ['model', { key: 'link' }, 35.902, ['V-1', 'V-2']],
    ])(
      'a burst in the %s network lists its valves',
      async (name, map, lng, codes) => {
        const { store } = await cityWith(
          [`networks/${name}-valves.csv`, { map }],
          [`networks/${name}-lines.csv`, { map, as: 'line' }],
        );
        const { valves } = await traceSection(storedNetwork(store), {
          at: { lat: 31.95, lng },
        });
        expect(pick(valves, 'code').flat().sort()).toEqual(codes);
      },
    );
  },
);
