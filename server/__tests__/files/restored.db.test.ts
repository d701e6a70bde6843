import { execFileSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { startSignIn } from '../../src/accounts/signIns';
import { Client, outcome } from '../support/client';
import { onPostgres, scratchDatabase } from '../support/database';
import { newAsset, NOON } from '../support/items';
import { waterops } from '../support/processes';
import { postgresPrograms } from '../support/scratchPostgres';
import { startTestServer } from '../support/testServer';
import { pick } from './support/city';

function runPostgres(program, ...args) {
  const folder = dirname(realpathSync(join(postgresPrograms, 'initdb')));
  execFileSync(join(folder, program), args);
}

/** The steps that the administrator's page gives for each database. */
const steps = onPostgres
  ? {
      backUp: ({ location }, file) =>
        runPostgres(
          'pg_dump',
          '--format=custom',
          `--file=${file}`,
          location.url,
        ),
      restore(database, file) {
        runPostgres(
          'pg_restore',
          '--single-transaction',
          '--no-owner',
          `--dbname=${database.location.url}`,
          file,
        );
        return waterops(database, ['mark-restored']);
      },
    }
  : {
      backUp: (database, file) => waterops(database, ['backup', file]),
      restore: (database, file) => waterops(database, ['restore', file]),
    };

test('after a restore, devices sign in again and are told to start over', async () => {
  const before = await startTestServer();
  const device = await before.signIn('manager');
  await device.save(newAsset({ code: 'SAVED' }));
  const { cursor } = await device.sync();
  const file = join(before.database.folder, 'backup');
  await steps.backUp(before.database, file);
  await device.save(newAsset({ code: 'LOST' }));

  const database = await scratchDatabase();
  expect(await steps.restore(database, file)).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('Recheck the accounts'),
  });
  const after = await startTestServer({ database });
  const oldSignIn = new Client(after.url, device.grant);
  expect(outcome(await oldSignIn.call('/sync'))).toBe('401 unauthorized');
  const grant = await after.store.write(writer =>
    startSignIn(writer, device.user, NOON),
  );
  const { pages, assets } = await new Client(after.url, grant).sync(cursor);
  expect(pages[0].reset).toBe(true);
  expect(pick(assets, 'code')).toEqual([['SAVED']]);
}, 60_000);
