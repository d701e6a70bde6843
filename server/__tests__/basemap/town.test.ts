import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import {
  assetStatuses,
  conditions,
  isOffNormal,
  reportStatuses,
  valveKinds,
} from '@waterops/domain';
import { planTown, townRecords } from '../../src';
import { outlinedZones } from '../../src/demo/town/outlines';
import { call, Client, outcome } from '../support/client';
import { scratchDatabase } from '../support/database';
import { spawnServer, waterops } from '../support/processes';

const keyOf = ({ lat, lng }) => `${lat} ${lng}`;
const distinct = (records, field) => new Set(records.map(each => each[field]));

function generate(count) {
  const records = [...townRecords(planTown(count))];
  const fieldsOf = target =>
    records.filter(each => each.target === target).map(({ fields }) => fields);
  return { assets: fieldsOf('asset'), lines: fieldsOf('waterLine') };
}

/** The valves that bound each piece of the network, when lines join only at shared points. */
function sectionsOf(lines, valves) {
  const isValve = new Set(valves.map(keyOf));
  const neighbours = new Map();
  for (const { points } of lines) {
    points.map(keyOf).forEach((key, index, keys) => {
      const beside = [keys[index - 1], keys[index + 1]].filter(Boolean);
      neighbours.set(key, [...(neighbours.get(key) ?? []), ...beside]);
    });
  }
  const seen = new Set(isValve);
  const sections = [];
  for (const start of neighbours.keys()) {
    const reached = new Set(seen.has(start) ? [] : [start]);
    for (const key of reached) {
      if (!isValve.has(key)) {
        seen.add(key);
        neighbours.get(key).forEach(next => reached.add(next));
      }
    }
    if (reached.size > 0) {
      sections.push([...reached].filter(key => isValve.has(key)));
    }
  }
  return sections;
}

describe('the generated town', () => {
  test.each([10, 137, 1_500, 5_000, 20_000])(
    'of %i assets is one network with one inlet, but for a few faults of drawing',
    count => {
      const { assets, lines } = generate(count);
      const vertices = new Set(
        lines.flatMap(({ points }) => points.map(keyOf)),
      );
      expect(assets).toHaveLength(count);
      const strays = assets.filter(asset => !vertices.has(keyOf(asset)));
      expect(strays.length).toBeLessThanOrEqual(count / 300);
      expect(sectionsOf(lines, []).length).toBeLessThan(2 + count / 150);
      expect(lines.filter(({ inlet }) => inlet)).toHaveLength(1);
      expect(lines.length / count).toBeGreaterThan(0.6);
      expect(lines.length / count).toBeLessThan(1.3);
    },
  );

  test('isolates any burst with six valves or fewer', () => {
    const { assets, lines } = generate(5_000);
    const valves = assets.filter(({ kind }) => kind === 'shutoff');
    const sizes = sectionsOf(lines, valves).map(({ length }) => length);
    expect(Math.max(...sizes)).toBeLessThanOrEqual(6);
  });

  test('has valves of every kind, most of them shut-off and few off normal', () => {
    const valves = generate(1_500).assets.filter(({ kind }) => kind);
    const share = isCounted => valves.filter(isCounted).length / valves.length;
    expect(distinct(valves, 'kind')).toEqual(new Set(valveKinds));
    expect(share(({ kind }) => kind === 'shutoff')).toBeGreaterThan(0.8);
    for (const few of [share(isOffNormal), share(one => one.normalStatus)]) {
      expect(few).toBeGreaterThan(0.002);
      expect(few).toBeLessThan(0.015);
    }
  });

  test.each([1_500, 20_000])(
    'of %i assets has each well inside the outline of its own zone alone',
    count => {
      const zones = outlinedZones(planTown(count));
      const wells = generate(count).assets.filter(
        ({ type }) => type === 'well',
      );
      const zonesAround = ({ lat, lng }) =>
        zones
          .filter(({ boundary: coordinates }) =>
            booleanPointInPolygon([lng, lat], {
              type: 'MultiPolygon',
              coordinates,
            }),
          )
          .map(({ id }) => id);
      expect(wells.map(zonesAround)).toEqual(wells.map(well => [well.zoneId]));
    },
  );

  test('is the same every time', () => {
    expect(generate(300)).toEqual(generate(300));
  });
});

describe('waterops demo', () => {
  function accountsIn(output) {
    const rows = output.matchAll(/^(\w+) +(\S+@\S+) +(\S+)/gm);
    return Object.fromEntries(
      [...rows].map(([, kind, email, password]) => [kind, { email, password }]),
    );
  }
  const signIn = (demo, kind) =>
    call(`${demo.url}/auth/login`, { body: accountsIn(demo.output)[kind] });

  test('serves a varied town to the accounts that it prints', async () => {
    const database = await scratchDatabase();
    const demo = await spawnServer(database, ['demo']);
    expect(demo.url).toMatch('http://127.0.0.1:');
    expect(outcome(await signIn(demo, 'inactive'))).toBe('403 not_activated');
    for (const role of ['inspector', 'supervisor', 'manager']) {
      expect((await signIn(demo, role)).body.user.role).toBe(role);
    }

    const grant = (await signIn(demo, 'inspector')).body;
    const town = await new Client(demo.url, grant).sync();
    expect(town.assets).toHaveLength(1_500);
    expect(distinct(town.assets, 'status')).toEqual(new Set(assetStatuses));
    expect(distinct(town.assets, 'zoneId')).toEqual(distinct(town.zones, 'id'));
    expect(distinct(town.assets, 'underMaintenance').size).toBe(2);
    expect(distinct(town.reports, 'status')).toEqual(new Set(reportStatuses));
    expect(distinct(town.commands, 'state')).toEqual(
      new Set(['accepted', 'rejected']),
    );
    expect(town.reports.filter(({ lineId }) => lineId)).toHaveLength(4);
    expect(distinct(town.checks, 'condition')).toEqual(new Set(conditions));
    expect(town.zones.filter(zone => zone.boundary.length === 0)).toEqual([]);
    expect(distinct(town.waterLines, 'diameterMm').size).toBe(6);
    expect([...distinct(town.assets, 'name')].join()).toMatch(/Street.*شارع/);

    const WATEROPS_DATA = `${database.folder}/waterops-demo/1500-assets`;
    const env = { ...database.env, WATEROPS_DATA };
    const { stdout } = await waterops({ ...database, env }, [
      'check',
      '--format',
      'csv',
    ]);
    const faults = [
      'near_miss',
      'valve_off_line',
      'drawn_twice',
      'island',
      'unbounded_section',
    ];
    expect(faults.map(kind => stdout.split(`\n${kind},`).length - 1)).toEqual([
      3, 3, 2, 4, 2,
    ]);
  });

  test('keeps sign-ins and passwords until reset, apart from the real database', async () => {
    const database = await scratchDatabase();
    const start = (...args) =>
      spawnServer(database, ['demo', '--assets', '50', ...args]);
    const first = await start();
    const grant = (await signIn(first, 'manager')).body;
    const { cursor } = await new Client(first.url, grant).sync();
    await first.stop();

    const second = await start();
    expect(accountsIn(second.output)).toEqual(accountsIn(first.output));
    expect(await new Client(second.url, grant).sync(cursor)).toMatchObject({
      reset: false,
      assets: [],
    });
    await second.stop();

    const third = await start('--reset');
    expect(accountsIn(third.output)).not.toEqual(accountsIn(first.output));
    const { stdout } = await waterops(database, ['user', 'list', '--json']);
    expect(JSON.parse(stdout)).toEqual([]);

    const WATEROPS_DATA = `${database.folder}/waterops-demo/50-assets`;
    const env = { ...database.env, WATEROPS_DATA };
    expect(
      await waterops({ ...database, env }, ['serve', '--port', '0']),
    ).toMatchObject({ code: 1, stderr: expect.stringContaining('demo') });
  });

  test.each(['0', '2.5', 'many', '9999999'])('refuses --assets %s', async n => {
    expect(
      await waterops(await scratchDatabase(), ['demo', '--assets', n]),
    ).toMatchObject({ code: 1, stderr: expect.stringMatching(/whole number/) });
  });
});
