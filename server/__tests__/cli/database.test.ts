import { writeFileSync } from 'node:fs';
import { scratchDatabase } from '../support/database';
import { waterops } from '../support/processes';

let database;
beforeEach(async () => {
  database = await scratchDatabase();
});

test('the command that starts a new database says where', async () => {
  const first = await waterops(database, ['zone', 'list']);
  expect(first.stderr).toContain(`empty database at ${database.location.file}`);
  expect((await waterops(database, ['zone', 'list'])).stderr).toBe('');
});

test('a damaged database is named, with the way out', async () => {
  await waterops(database, ['zone', 'list']);
  writeFileSync(database.location.file, 'something else');
  const { code, stderr } = await waterops(database, ['zone', 'list']);
  expect(code).toBe(1);
  expect(stderr).toContain(`${database.location.file} is damaged`);
  expect(stderr).toContain('waterops restore');
});

test('a database that no one could have used is not marked as restored', async () => {
  expect(await waterops(database, ['mark-restored'])).toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('DATABASE_URL'),
  });
});
