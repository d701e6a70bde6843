import { changeUser } from '../../src/accounts/users';
import { buildServer } from '../../src/serve/buildServer';
import { createLogger } from '../../src/http/logging';
import { cleanUpLater } from './cleanUp';
import { call, Client } from './client';
import { openScratchStore, scratchDatabase } from './database';
import { NOON } from './items';
import { addNorthAndSouth, grantFor } from './staff';

/**
 * A server in this process, on loopback, with a clock that moves only when
 * told. Give it another's `database` to make a second instance.
 */
export async function startTestServer({ database, prepare, ...options } = {}) {
  const ownDatabase = database ?? (await scratchDatabase());
  const store = await openScratchStore(ownDatabase);
  if (!database) {
    await addNorthAndSouth(store);
  }
  let now = NOON;
  const log = [];
  const app = buildServer({
    store,
    clock: () => now,
    logger: createLogger('debug', { write: line => log.push(line) }),
    ...options,
  });
  prepare?.(app);
  cleanUpLater(() => app.close());
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    app,
    url,
    store,
    log,
    database: ownDatabase,
    advance: milliseconds => (now += milliseconds),
    call: (path, request = {}) => call(url + path, request),
    signIn: async (role, fields = {}) =>
      new Client(url, await grantFor(store, role, now, fields)),
    change: (client, changes) =>
      store.write(writer => changeUser(writer, client.user.email, changes)),
  };
}
