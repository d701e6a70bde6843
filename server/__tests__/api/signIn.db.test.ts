import { hash } from '@node-rs/argon2';
import { sessionGrantSchema } from '@waterops/domain';
import { accountEventsOf } from '../../src/accounts/events';
import { hashPassword } from '../../src/accounts/passwords';
import { replacePassword } from '../../src/accounts/signIns';
import { recordFailure } from '../../src/accounts/throttle';
import { outcome } from '../support/client';
import { at, MINUTE, newAsset, NOON } from '../support/items';
import { PASSWORD } from '../support/staff';
import { startTestServer } from '../support/testServer';

const EMAIL = 'inspector@example.org';
const DAY = 24 * 60 * MINUTE;

let passwordHash, server, inspector;
beforeAll(async () => {
  passwordHash = await hashPassword(PASSWORD);
});
beforeEach(async () => {
  server = await startTestServer();
  inspector = await server.signIn('inspector', { email: EMAIL, passwordHash });
});

const logIn = (body = {}, on = server, headers = {}) =>
  on.call('/auth/login', {
    body: { email: EMAIL, password: PASSWORD, ...body },
    headers,
  });
const guess = (body = {}, on = server, headers = {}) =>
  logIn({ password: 'a wrong guess', ...body }, on, headers);
const refresh = ({ refreshToken }) =>
  server.call('/auth/refresh', { body: { refreshToken } });
const refreshed = async grant =>
  sessionGrantSchema.parse((await refresh(grant)).body);
const syncWith = async ({ accessToken }) =>
  outcome(await server.call('/sync', { token: accessToken }));
const atOnce = async (count, request) =>
  (await Promise.all(Array.from({ length: count }, (_, i) => request(i))))
    .map(outcome)
    .sort();

describe('signing in', () => {
  test('takes the address in any case and with stray spaces and marks', async () => {
    const { body } = await logIn({ email: '\u200f Inspector@Example.ORG ' });
    expect(sessionGrantSchema.parse(body)).toEqual(body);
    expect(body).toMatchObject({ user: inspector.user, serverTime: at(0) });
    expect(await syncWith(body)).toBe('200');
  });

  test('answers alike for a wrong password, an unknown address and an account with no password', async () => {
    const { user } = await server.signIn('manager');
    const wrong = await guess();
    expect(outcome(wrong)).toBe('401 bad_credentials');
    for (const email of [
      'nobody@example.org',
      user.email,
      'a\0b@example.org',
      '',
    ]) {
      expect(await logIn({ email })).toMatchObject({
        status: 401,
        body: wrong.body,
      });
    }
  });

  test.each([
    ['k7pm-2xq9-abcd-3456', 'k٧pm-٢xq٩-abcd-۳۴۵۶', '200'],
    ['k7pm-2xq9-abcd-3456', '\u200fk7pm-2xq9-abcd-3456 \n', '200'],
    ['محبس السوق ٢٠٢٧', 'محبس السوق 2027', '200'],
    ['k7pm-2xq9-abcd-3456', 'K7PM-2XQ9-ABCD-3456', '401 bad_credentials'],
  ])('the password %j, typed as %j, gives %s', async (set, typed, expected) => {
    const newHash = await hashPassword(set);
    await server.store.write(writer => replacePassword(writer, EMAIL, newHash));
    expect(outcome(await logIn({ password: typed }))).toBe(expected);
  });

  test('a password that 0.1.0 stored with its spaces and Arabic digits still works', async () => {
    const password = ' محبس السوق ٢٠٢٧ ';
    const oldHash = await hash(password.normalize('NFKC'));
    await server.store.write(writer => replacePassword(writer, EMAIL, oldHash));
    expect(outcome(await logIn({ password }))).toBe('200');
  });

  test('tells of an inactive account only with the right password', async () => {
    await server.change(inspector, { active: false });
    expect(outcome(await guess())).toBe('401 bad_credentials');
    expect(outcome(await logIn())).toBe('403 not_activated');
  });

  test('leaves no password or token in the database', async () => {
    await guess({ email: PASSWORD });
    const { body } = await logIn();
    const tables = [
      'users',
      'tokens',
      'signIns',
      'signInFailures',
      'accountEvents',
    ];
    const stored = JSON.stringify(
      await Promise.all(
        tables.map(table =>
          server.store.db.selectFrom(table).selectAll().execute(),
        ),
      ),
    );
    expect(stored).toContain('$argon2id$');
    for (const secret of [
      PASSWORD,
      body.accessToken,
      body.refreshToken.slice(0, 20),
      body.mapToken,
    ]) {
      expect(stored).not.toContain(secret);
    }
  });
});

describe('throttling', () => {
  test('allows ten failures across instances, even at once, and lifts after 15 minutes', async () => {
    const instances = [
      server,
      await startTestServer({ database: server.database }),
    ];
    expect(await atOnce(14, i => guess({}, instances[i % 2]))).toEqual([
      ...Array(10).fill('401 bad_credentials'),
      ...Array(4).fill('429 throttled'),
    ]);
    server.advance(14 * MINUTE);
    expect(
      await logIn({ email: `\u200e${EMAIL.toUpperCase()}` }),
    ).toMatchObject({
      status: 429,
      headers: { 'retry-after': '60' },
    });
    server.advance(MINUTE);
    expect(outcome(await logIn())).toBe('200');
  });

  test('does not count sign-ins that succeed', async () => {
    expect(await atOnce(12, () => logIn())).toEqual(Array(12).fill('200'));
  });

  test('a queue of passwords to check does not hold up the outbox', async () => {
    let answered = 0;
    const signIns = Array.from({ length: 30 }, () =>
      logIn().then(() => answered++),
    );
    await Promise.race(signIns);
    await inspector.send(newAsset());
    expect(answered).toBeLessThan(signIns.length);
    await Promise.all(signIns);
  });

  const failBefore = (count, attempt, now = NOON) =>
    server.store.write(async writer => {
      for (let i = 0; i < count; i++) {
        await recordFailure(
          writer,
          { address: '127.0.0.1', email: EMAIL, ...attempt(i) },
          now,
        );
      }
    });

  test('caps a whole address more loosely, and never stops a crew that is signed in', async () => {
    await failBefore(99, i => ({ email: `guess-${i % 9}@example.org` }));
    expect(outcome(await guess())).toBe('401 bad_credentials');
    expect(outcome(await logIn())).toBe('429 throttled');

    expect(await syncWith(await refreshed(inspector.grant))).toBe('200');
    expect(await inspector.verdicts()).toEqual([]);
  });

  test('spares, for 30 days, those who have signed in from a capped address', async () => {
    await logIn();
    server.advance(30 * DAY - MINUTE);
    await failBefore(
      100,
      i => ({ email: `guess-${i}@example.org` }),
      NOON + 30 * DAY - MINUTE,
    );
    expect(outcome(await guess({ email: 'nobody@example.org' }))).toBe(
      '429 throttled',
    );
    expect(outcome(await guess())).toBe('401 bad_credentials');
    server.advance(MINUTE);
    expect(outcome(await logIn())).toBe('429 throttled');
  });

  test('holds a spared account to its own ten failures', async () => {
    await logIn();
    await failBefore(100, i => ({ email: `guess-${i}@example.org` }));
    expect(outcome(await logIn())).toBe('200');
    await failBefore(10, () => ({}));
    expect(outcome(await logIn())).toBe('429 throttled');
  });

  test('is lifted by a new password, for that account alone', async () => {
    const other = { email: 'other@example.org' };
    await failBefore(20, i => (i % 2 ? other : {}));
    expect(outcome(await logIn())).toBe('429 throttled');
    await server.store.write(writer =>
      replacePassword(writer, EMAIL, passwordHash),
    );
    expect(outcome(await logIn())).toBe('200');
    expect(outcome(await logIn(other))).toBe('429 throttled');
  });

  test.each([
    ['192.0.2.7:PORT', '192.0.2.7'],
    ['[2001:db8::7]:PORT', '2001:db8::7'],
    ['::ffff:192.0.2.7:PORT', '192.0.2.7'],
    ['192.0.2.7:PORT, 127.0.0.1:443', '192.0.2.7'],
  ])(
    'counts every port of a forwarded %s as one address',
    async (form, plain) => {
      const behindProxy = await startTestServer({
        database: server.database,
        trustedProxies: ['127.0.0.1'],
      });
      const from = address => ({ 'x-forwarded-for': address });
      await atOnce(10, i =>
        guess({}, behindProxy, from(form.replace('PORT', 50_000 + i))),
      );
      expect(outcome(await logIn({}, behindProxy, from(plain)))).toBe(
        '429 throttled',
      );
      expect(
        outcome(await logIn({}, behindProxy, from('192.0.2.8:50000'))),
      ).toBe('200');
    },
  );

  test('believes a forwarded address only from a named proxy', async () => {
    const behindProxy = await startTestServer({
      database: server.database,
      trustedProxies: ['127.0.0.1'],
    });
    const forwarded = { 'x-forwarded-for': '192.0.2.7' };
    await failBefore(10, () => ({}));
    expect(outcome(await logIn({}, server, forwarded))).toBe('429 throttled');
    expect(outcome(await logIn({}, behindProxy, forwarded))).toBe('200');
  });

  test('counts the addresses of one IPv6 subscriber together', async () => {
    const behindProxy = await startTestServer({
      database: server.database,
      trustedProxies: ['127.0.0.1'],
    });
    const from = async address =>
      outcome(await logIn({}, behindProxy, { 'x-forwarded-for': address }));
    await failBefore(10, i => ({ address: `2001:db8:0:1::${i}` }));
    expect(await from('2001:db8:0:1:ffff::1')).toBe('429 throttled');
    expect(await from('2001:db8:0:2::1')).toBe('200');
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes', async () => {
    server.advance(15 * MINUTE - 1);
    expect(await syncWith(inspector.grant)).toBe('200');
    server.advance(1);
    expect(await syncWith(inspector.grant)).toBe('401 unauthorized');
  });

  test('a refresh token lasts 30 days, and each replacement 30 more', async () => {
    server.advance(30 * DAY - 1);
    const second = await refreshed(inspector.grant);
    server.advance(30 * DAY - 1);
    const third = await refreshed(second);
    expect(third.mapToken).toBe(inspector.grant.mapToken);
    server.advance(30 * DAY);
    expect(outcome(await refresh(third))).toBe('401 refused');
  });

  test.each([0, 1])(
    'a refresh can be repeated, and reply %i carries on',
    async kept => {
      const replies = [
        await refreshed(inspector.grant),
        await refreshed(inspector.grant),
      ];
      expect(replies[kept].refreshToken).not.toBe(inspector.grant.refreshToken);
      expect(await syncWith(await refreshed(replies[kept]))).toBe('200');
    },
  );

  test('presenting a token after its replacement was used ends that sign-in alone', async () => {
    const otherPhone = (await logIn()).body;
    const latest = await refreshed(await refreshed(inspector.grant));

    expect(outcome(await refresh(inspector.grant))).toBe('401 refused');
    expect(outcome(await refresh(latest))).toBe('401 refused');
    expect(await syncWith(latest)).toBe('401 unauthorized');
    expect(await syncWith(otherPhone)).toBe('200');
  });

  test.each([0, 1])(
    'a copied token ends the sign-in once both holders have refreshed, holder %i first',
    async first => {
      const held = [
        await refreshed(inspector.grant),
        await refreshed(inspector.grant),
      ];
      const latest = await refreshed(held[first]);
      expect(outcome(await refresh(held[1 - first]))).toBe('401 refused');
      expect(outcome(await refresh(latest))).toBe('401 refused');
      expect(await syncWith(latest)).toBe('401 unauthorized');
    },
  );

  test('signing out ends the sign-in, and may be repeated', async () => {
    const logOut = async () =>
      outcome(await server.call('/auth/logout', { body: inspector.grant }));
    expect([await logOut(), await logOut()]).toEqual(['204', '204']);
    expect(await syncWith(inspector.grant)).toBe('401 unauthorized');
    expect(outcome(await refresh(inspector.grant))).toBe('401 refused');
  });

  test('a new password ends every sign-in', async () => {
    const otherPhone = (await logIn()).body;
    const newHash = await hashPassword('كلمة مرور جديدة');
    await server.store.write(writer => replacePassword(writer, EMAIL, newHash));

    expect(await syncWith(inspector.grant)).toBe('401 unauthorized');
    expect(outcome(await refresh(otherPhone))).toBe('401 refused');
    expect(outcome(await logIn())).toBe('401 bad_credentials');
    expect(outcome(await logIn({ password: 'كلمة مرور جديدة' }))).toBe('200');
  });

  test('deactivation holds from the next request', async () => {
    await server.change(inspector, { active: false });
    const answers = [
      await inspector.call('/sync'),
      await inspector.call('/outbox', { items: [] }),
      await inspector.call('/commands'),
      await refresh(inspector.grant),
    ];
    expect(answers.map(outcome)).toEqual(Array(4).fill('403 not_activated'));
  });

  test('reactivation ends the old sign-ins, and activating an active account none', async () => {
    await server.change(inspector, { active: true });
    expect(await syncWith(inspector.grant)).toBe('200');
    await server.change(inspector, { active: false });
    await server.change(inspector, { active: true });
    expect(await syncWith(inspector.grant)).toBe('401 unauthorized');
    expect(outcome(await refresh(inspector.grant))).toBe('401 refused');
    expect(await syncWith((await logIn()).body)).toBe('200');
  });

  test('expired ones are cleared away', async () => {
    server.advance(31 * DAY);
    await logIn();
    const kept = await server.store.db
      .selectFrom('tokens')
      .select('kind')
      .orderBy('kind')
      .execute();
    expect(kept.map(({ kind }) => kind)).toEqual(['access', 'map', 'refresh']);
  });
});

describe('changing your own password', () => {
  const NEXT = 'كلمة مرور جديدة';
  const change = async (body = {}) =>
    outcome(
      await inspector.call('/auth/password', {
        current: PASSWORD,
        next: NEXT,
        ...body,
      }),
    );

  test('ends every sign-in but the one that did it', async () => {
    const otherPhone = (await logIn()).body;
    expect(await change()).toBe('204');
    expect(await syncWith(await refreshed(inspector.grant))).toBe('200');
    expect(await syncWith(otherPhone)).toBe('401 unauthorized');
    expect(outcome(await logIn())).toBe('401 bad_credentials');
    expect(outcome(await logIn({ password: NEXT }))).toBe('200');
  });

  test.each(['too short', `${' '.repeat(10)}short`, 'x'.repeat(257)])(
    'refuses a new one of the wrong length (%#)',
    async next => {
      expect(await change({ next })).toBe('400 bad_request');
      expect(outcome(await logIn())).toBe('200');
    },
  );

  test('throttles guesses at the current one, which sign no one out', async () => {
    for (let i = 0; i < 10; i++) {
      expect(await change({ current: `guess ${i}` })).toBe(
        '401 bad_credentials',
      );
    }
    expect(await change()).toBe('429 throttled');
    expect(await syncWith(inspector.grant)).toBe('200');
  });
});

test("account changes and sign-ins go into the server's record", async () => {
  const { body } = await logIn();
  await server.change(inspector, { role: 'supervisor' });
  await server.call('/auth/logout', { body });
  expect(await accountEventsOf(server.store, inspector.user.id)).toMatchObject([
    { event: 'created' },
    { event: 'signed_in' },
    { event: 'signed_in', detail: '127.0.0.1', at: at(0) },
    { event: 'changed', detail: expect.stringContaining('supervisor') },
    { event: 'signed_out' },
  ]);
});
