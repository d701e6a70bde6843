import { eventually } from '../support/client';
import { runSql } from '../support/database';
import { command, newAsset } from '../support/items';
import { startTestServer } from '../support/testServer';

test('the server carries on, and listens again, after PostgreSQL drops its connections', async () => {
  const server = await startTestServer();
  const manager = await server.signIn('manager');
  const valve = await manager.save(newAsset());
  const live = await manager.listen();
  const listeners = () =>
    server.store.db
      .selectFrom('pg_stat_activity')
      .select('pid')
      .where('datname', '=', eb => eb.fn('current_database'))
      .where('query', '=', 'listen waterops_changes')
      .execute();
  await eventually(async () => expect(await listeners()).toHaveLength(1));

  await runSql(
    server.database.location,
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = current_database() and pid <> pg_backend_pid()`,
  );
  const item = command(valve, 'close');
  const closed = await eventually(() => manager.save(item));
  await live.hears({ asset: closed });
  await eventually(async () => expect(await listeners()).toHaveLength(1));
});
