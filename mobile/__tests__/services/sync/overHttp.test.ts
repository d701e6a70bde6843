import { randomUUID } from 'node:crypto';
import WebSocket from 'ws';
import { silentReporter } from '../../../src/services/crash/silentReporter';
import { openDatabase, readShown } from '../../../src/services/database';
import { signIn } from '../../../src/services/session';
import { createEngine } from '../../../src/services/engine';
import { selectConnection, submitItem } from '../../../src/services/sync';
import { openNodeDriver } from '../../drivers/nodeDriver';
import { TestServer } from '../support/testServer';
import { emailOf, importRecords, manyValves, PASSWORD } from '../support/town';

const engines = [];
let server;

afterAll(async () => {
  engines.forEach(engine => engine.stop());
  await server.dispose();
});

async function until(condition) {
  while (!(await condition())) {
    await new Promise(resolve => setTimeout(resolve, 10));
  }
}

async function openApp(serverUrl, userId) {
  const app = { database: await openDatabase(openNodeDriver()) };
  const engine = createEngine({
    database: app.database,
    serverUrl,
    openSocket: url => new WebSocket(url),
    connectivity: {
      subscribe(listener) {
        app.setAttached = listener;
        return () => {};
      },
    },
    foreground: { subscribe: () => () => {} },
    vault: {
      read: async () => null,
      write: async () => {},
      clear: async () => {},
    },
    crashReporter: silentReporter,
    newId: randomUUID,
  });
  engines.push(engine);
  const { dispatch, getState } = engine.store;
  await dispatch(signIn({ email: emailOf(userId), password: PASSWORD }));
  await until(() => selectConnection(getState()).hasSynced);
  return Object.assign(app, {
    dispatch,
    connection: () => selectConnection(getState()),
  });
}

test('a queue longer than a batch reaches another device over real HTTP and sockets', async () => {
  server = await TestServer.found(Date.now);
  const valves = manyValves(6_000);
  await server.store.write(writer =>
    importRecords(writer, 'asset', valves, Date.now()),
  );
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const crew = await openApp(url, 'inspector');
  const office = await openApp(url, 'manager');

  crew.setAttached(false);
  for (const { id: assetId } of valves.slice(0, 1_200)) {
    const payload = { assetId, action: 'close', note: 'أُغلق "بإحكام"' };
    await crew.dispatch(submitItem({ kind: 'command', payload }));
  }
  expect(crew.connection()).toMatchObject({ online: false, queued: 1_200 });
  crew.setAttached(true);

  const commands = () => readShown(office.database, 'commands', 'ORDER BY id');
  await until(async () => (await commands()).length === 1_200);
  await until(() => crew.connection().queued === 0);
  expect(await commands()).toMatchObject(await server.records('commands'));
  expect((await commands())[0].note).toBe('أُغلق "بإحكام"');
  expect(crew.connection()).toMatchObject({ online: true, errors: 0 });
});
