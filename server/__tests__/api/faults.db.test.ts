import { setTimeout as sleep } from 'node:timers/promises';
import { changeUser } from '../../src/accounts/users';
import { outcome } from '../support/client';
import { onPostgres, openScratchStore, runSql } from '../support/database';
import { command, newAsset, report, update } from '../support/items';
import { PASSWORD } from '../support/staff';
import { startTestServer } from '../support/testServer';

const SECRET = 'CONFIDENTIAL';

let server, manager, valve;
beforeEach(async () => {
  server = await startTestServer();
  manager = await server.signIn('manager');
  valve = await manager.save(newAsset());
});

/** Makes the database fail on some rows, with a message that quotes them. Returns the repair. */
async function failOn(table, condition, quoted) {
  const run = text => runSql(server.database.location, text);
  await run(
    onPostgres
      ? `create function fail() returns trigger language plpgsql as $$ begin raise exception 'refused %', ${quoted}; end $$;
         create trigger fail before insert or update on ${table} for each row when (${condition}) execute function fail()`
      : ['insert', 'update']
          .map(
            change => `create trigger fail_${change} before ${change} on ${table} when ${condition}
              begin select raise(abort, 'refused ' || ${quoted}); end;`,
          )
          .join(''),
  );
  return () =>
    run(
      onPostgres
        ? 'drop function fail cascade'
        : 'drop trigger fail_insert; drop trigger fail_update',
    );
}

test('an item that cannot be stored is an error, and holds back only later items about its asset', async () => {
  const other = await manager.save(newAsset());
  const standing = await manager.save(report(valve));
  const repair = await failOn('commands', `new.note = '${SECRET}'`, 'new.note');
  const filed = report(valve);
  const items = [
    command(valve, 'open'),
    command(valve, 'close', { note: SECRET }),
    command(other, 'close'),
    filed,
    update(filed, { text: 'Seen' }),
    update(standing, { text: 'Seen' }),
    'junk',
  ];

  expect(await manager.verdicts(...items)).toEqual([
    'accepted',
    'error',
    'accepted',
    'error',
    'error',
    'error',
    'invalid',
  ]);
  expect(await manager.current(valve)).toMatchObject({
    status: 'open',
    version: 2,
  });
  await repair();
  expect(await manager.verdicts(...items)).toEqual([
    ...Array(6).fill('accepted'),
    'invalid',
  ]);
  expect(await manager.current(valve)).toMatchObject({
    status: 'closed',
    version: 3,
  });
});

test('when the commit fails, nothing is accepted or announced', async () => {
  const live = await manager.listen();
  const repair = await failOn('counter', '1 = 1', 'new.head');
  const item = command(valve, 'close');
  expect(outcome(await manager.call('/outbox', { items: [item] }))).toBe(
    '503 unavailable',
  );
  expect((await manager.current(valve)).status).toBe('unknown');
  expect(live.messages).toEqual([{ type: 'ready' }]);

  await repair();
  expect(await manager.verdicts(item)).toEqual(['accepted']);
});

test('logs hold no token, password, address or text of a user, even when the database quotes it', async () => {
  await failOn('reports', '1 = 1', 'new.description');
  await manager.send(
    command(valve, 'close', { note: SECRET }),
    report(valve, {
      title: SECRET,
      description: `${SECRET}\n    at ${SECRET}`,
    }),
  );
  await manager.listen();
  await manager.call(`/commands?zoneId=${SECRET}&state=${SECRET}`);
  await manager.call(`/${SECRET}?token=${manager.grant.mapToken}`);
  await manager.call('/outbox', `{"items": ${SECRET}`);
  await server.call('/auth/login', {
    body: { email: manager.user.email, password: PASSWORD },
  });
  await server.call('/auth/refresh', { body: manager.grant });

  const entries = server.log.map(line => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({
      route: '/outbox',
      status: 200,
      userId: manager.user.id,
    }),
  );
  expect(entries).toContainEqual(
    expect.objectContaining({
      level: 'error',
      err: expect.objectContaining({ code: expect.any(String) }),
    }),
  );
  const { accessToken, refreshToken, mapToken, user } = manager.grant;
  for (const secret of [
    SECRET,
    PASSWORD,
    accessToken,
    refreshToken,
    mapToken,
    user.email,
  ]) {
    expect(server.log.join('')).not.toContain(secret);
  }
});

test('behind another writer, reads go on and a batch waits, to be judged by the account as it is then', async () => {
  const [demoted, deactivated] = [
    await server.signIn('supervisor'),
    await server.signIn('inspector'),
  ];
  const well = await manager.save(newAsset({ type: 'well' }));
  const outsider = await openScratchStore(server.database);
  let waiting;

  await outsider.write(async writer => {
    await changeUser(writer, demoted.user.email, { role: 'inspector' });
    await changeUser(writer, deactivated.user.email, { active: false });
    waiting = Promise.all([
      demoted.verdicts(command(well, 'start'), command(valve, 'close')),
      deactivated
        .call('/outbox', { items: [command(valve, 'open')] })
        .then(outcome),
    ]);
    expect(await Promise.race([waiting, sleep(300, 'still waiting')])).toBe(
      'still waiting',
    );
    expect((await demoted.sync()).me.role).toBe('supervisor');
    expect(outcome(await server.call('/ready'))).toBe('204');
    await openScratchStore(server.database);
  });

  expect(await waiting).toEqual([['role', 'accepted'], '403 not_activated']);
});
