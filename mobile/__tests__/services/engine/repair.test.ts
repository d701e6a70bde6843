import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { repairDatabase } from '../../../src/services/engine';
import { openNodeDriver } from '../../drivers/nodeDriver';
import { OPEN_VALVE, UNKNOWN_VALVE } from '../support/town';
import { MINUTE, SECOND } from '../support/virtualTime';
import { worldForEachTest } from '../support/world';

const QUEUED = 40;

const world = worldForEachTest();
const folder = mkdtempSync(path.join(tmpdir(), 'waterops-repair-'));
let files = 0;
const newFile = () => path.join(folder, `${++files}.db`);

afterAll(() => rmSync(folder, { recursive: true }));

/** A phone that is switched off, with one item sent and kept, and enough queued to fill several pages. */
async function crewWithWork() {
  const file = newFile();
  const crew = world.addDevice();
  crew.disk = openNodeDriver(file);
  await crew.start();
  await crew.signIn('inspector');
  await world.time.pass(SECOND);
  await crew.command(UNKNOWN_VALVE, 'close');
  await world.time.pass(SECOND);
  crew.setAttached(false);
  for (let n = QUEUED; n > 0; n -= 1) {
    const action = n % 2 ? 'open' : 'close';
    const note = `Turn ${n}.`.padEnd(400, '.');
    await crew.submit('command', { assetId: OPEN_VALVE, action, note });
  }
  crew.kill();
  await world.time.pass(0);
  const pages = await crew.disk.query('SELECT * FROM dbstat');
  await crew.disk.close();
  return { crew, pages, bytes: readFileSync(file) };
}

const leavesOf = (pages, table) =>
  pages.filter(page => page.name === table && page.pagetype === 'leaf');

const overwritten = (bytes, { pgoffset, pgsize }, filler = 0) =>
  Buffer.from(bytes).fill(filler, pgoffset, pgoffset + pgsize);

async function repair(crew, damagedBytes) {
  const [damaged, fresh] = [newFile(), newFile()];
  writeFileSync(damaged, damagedBytes);
  const outcome = await repairDatabase(
    async () => openNodeDriver(damaged),
    openNodeDriver(fresh),
  );
  expect(readFileSync(damaged).equals(damagedBytes)).toBe(true);
  await crew.disk.close();
  crew.disk = openNodeDriver(fresh);
  const rowsOf = table => crew.disk.query(`SELECT seq FROM ${table}`);
  return {
    ...outcome,
    queued: (await rowsOf('outbox')).length,
    kept: (await rowsOf('keptItems')).length,
  };
}

test('with the map damaged, all the work is saved and sent, and the map comes back', async () => {
  const { crew, pages, bytes } = await crewWithWork();
  expect(
    await repair(crew, overwritten(bytes, leavesOf(pages, 'assets')[0])),
  ).toEqual({ lostWork: false, lostRecords: true, queued: QUEUED, kept: 1 });

  await crew.start();
  expect(crew.connection).toMatchObject({ queued: QUEUED, hasSynced: false });
  crew.setAttached(true);
  await world.time.pass(MINUTE);
  expect(crew.connection).toMatchObject({ queued: 0, errors: 0 });
  const colleague = await world.signedIn('inspector');
  expect(await crew.stored('assets')).toEqual(await colleague.stored('assets'));
  expect(crew.errors).toEqual([]);
});

test('a damaged page of the outbox costs only the items on it', async () => {
  const { crew, pages, bytes } = await crewWithWork();
  const leaves = leavesOf(pages, 'outbox');
  expect(leaves.length).toBeGreaterThan(1);
  for (const leaf of leaves) {
    expect(await repair(crew, overwritten(bytes, leaf))).toEqual({
      lostWork: true,
      lostRecords: false,
      queued: QUEUED - leaf.ncell,
      kept: 1,
    });
  }

  const garbled = bytes
    .toString('latin1')
    .replaceAll('"note":"Turn 7.', '"note":?Turn 7.');
  expect(await repair(crew, Buffer.from(garbled, 'latin1'))).toMatchObject({
    lostWork: true,
    queued: QUEUED - 1,
  });
});

test('with the whole outbox lost, nothing shows as pending, and new work leaves kept items alone', async () => {
  const { crew, pages, bytes } = await crewWithWork();
  const root = pages.find(page => page.name === 'outbox' && page.path === '/');
  await repair(crew, overwritten(bytes, root));
  crew.setAttached(true);
  await crew.start();
  expect((await crew.asset(OPEN_VALVE)).unsent).toBeFalsy();

  await crew.command(OPEN_VALVE, 'close');
  await world.time.pass(MINUTE);
  expect(await crew.disk.query('SELECT seq FROM keptItems')).toHaveLength(2);
});

test('whichever page is damaged, the result is sound and says truly whether work was lost', async () => {
  const { crew, pages, bytes } = await crewWithWork();
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...pages),
      fc.constantFrom(0, 0xff),
      async (page, filler) => {
        const outcome = await repair(crew, overwritten(bytes, page, filler));
        expect(outcome.lostWork || outcome.queued === QUEUED).toBe(true);
        expect(await crew.disk.query('PRAGMA integrity_check')).toEqual([
          { integrity_check: 'ok' },
        ]);
      },
    ),
    {
      seed: 13,
      numRuns: 30,
      examples: [pages[0], ...leavesOf(pages, 'meta')].map(page => [page, 0]),
    },
  );
});
