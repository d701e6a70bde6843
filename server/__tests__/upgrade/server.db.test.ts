import { Client, outcome } from '../support/client';
import { everyRow } from '../support/everyRow';
import { clients, firstReleaseDatabase } from '../support/firstRelease';
import { NOON } from '../support/items';
import { startTestServer } from '../support/testServer';

const { grant, cursor, sent } = clients.office;

let before, server, office;
beforeAll(async () => {
  const database = await firstReleaseDatabase();
  before = await everyRow(database.location);
  server = await startTestServer({ database });
  server.advance(Date.parse(clients.time) - NOON);
  office = new Client(server.url, grant, 'office');
});

describe('a database that 0.1.0 wrote', () => {
  test('keeps every row and value', async () => {
    const [{ epoch, head }] = before.counter;
    expect(await everyRow(server.database.location)).toMatchObject({
      ...before,
      schemaVersion: [{}],
      counter: [{ mark: epoch, head }],
      commands: before.commands.map(row => ({
        ...row,
        recent: expect.any(Number),
      })),
    });
  });

  test('gives its records the newer fields', async () => {
    const { assets, waterLines, zones } = await office.sync();
    expect(assets).toHaveLength(17);
    expect(assets.find(({ code }) => code === 'V-1')).toMatchObject({
      name: 'محبس السوق 1',
      status: 'closed',
      kind: 'shutoff',
      attributes: {},
    });
    expect(assets.find(({ code }) => code === 'W-1').kind).toBeNull();
    expect(waterLines.map(({ inlet }) => inlet)).toEqual([false, false]);
    expect(zones.map(({ boundary }) => boundary.length)).toEqual([1, 0]);
  });

  test('takes the old cursors', async () => {
    expect(await office.sync(cursor)).toMatchObject({
      reset: false,
      assets: [],
      commands: [],
    });
  });

  test('gives each resent item its first verdict, and records nothing', async () => {
    const { results } = await office.send(...sent.map(({ item }) => item));
    expect(results).toMatchObject(sent.map(({ result }) => result));
    expect((await office.sync(cursor)).cursor).toBe(cursor);
  });

  test('no longer counts commands refused as retired or wrong among the last ten', async () => {
    const { assetId } = sent[0].item.payload;
    const { commands } = await office.sync();
    expect(
      commands.filter(one => one.assetId === assetId).map(({ id }) => id),
    ).toEqual(sent.slice(2, 12).map(({ item }) => item.id));
  });

  test('takes the old tokens and passwords, but not from a deactivated account', async () => {
    const post = async (path, body) =>
      outcome(await server.call(path, { body }));
    const logIn = name =>
      post('/auth/login', {
        email: `${name}@example.org`,
        password: 'a password for tests',
      });
    expect(
      await post('/auth/refresh', { refreshToken: grant.refreshToken }),
    ).toBe('200');
    expect(await logIn('inspector')).toBe('200');
    expect(await logIn('nightinspector')).toBe('403 not_activated');
  });
});
