import { call, Client, outcome } from '../support/client';
import { scratchDatabase } from '../support/database';
import { spawnServer, waterops } from '../support/processes';
import { PASSWORD } from '../support/staff';

let database, server;
beforeAll(async () => {
  database = await scratchDatabase();
  server = await spawnServer(database);
  await succeeds('zone add north الشمال');
  await succeeds('user add first@example.org --name First --role manager');
});

const run = (line, input = '') => waterops(database, line.split(' '), input);

async function succeeds(line, input = '') {
  const result = await run(line, input);
  expect(result).toMatchObject({ code: 0, stderr: '' });
  return result.stdout;
}

const logIn = (email, password) =>
  call(`${server.url}/auth/login`, { body: { email, password } });
const printedPassword = output => /^Password: (\S+)$/m.exec(output)[1];

test("an account's life, managed while the server runs", async () => {
  const email = 'crew@example.org';
  const added = await succeeds(
    'user add Crew@Example.org --name Crew --role inspector --zones north --inactive --password-stdin',
    `${PASSWORD}\n`,
  );
  expect(added).not.toContain(PASSWORD);
  expect(outcome(await logIn(email, PASSWORD))).toBe('403 not_activated');

  await succeeds(`user activate ${email}`);
  const phone = new Client(server.url, (await logIn(email, PASSWORD)).body);
  const live = await phone.listen();
  await succeeds(`user set ${email} --role manager --zones=`);
  await live.hears({ type: 'sync.needed' });
  expect((await phone.sync()).me).toMatchObject({
    email,
    role: 'manager',
    zoneIds: [],
  });

  await succeeds(`user sign-out ${email}`);
  expect(await live.closed).toBe(4401);
  expect(outcome(await phone.call('/sync'))).toBe('401 unauthorized');

  const generated = printedPassword(
    await succeeds(`user set ${email} --generate-password`),
  );
  const second = await new Client(
    server.url,
    (await logIn(email, generated)).body,
  ).listen();
  await succeeds(`user deactivate ${email}`);
  expect(await second.closed).toBe(4403);

  expect(JSON.parse(await succeeds('user list --json'))[0]).toEqual({
    id: phone.user.id,
    email,
    fullName: 'Crew',
    role: 'manager',
    active: false,
    zoneIds: [],
  });
  expect(await succeeds(`user history ${email}`)).toMatch(
    /created.*signed_in.*signed_out_everywhere.*password_changed/s,
  );
});

test('a new account gets a generated password', async () => {
  const added = await succeeds(
    'user add second@example.org --name Second --role supervisor',
  );
  expect(
    outcome(await logIn('second@example.org', printedPassword(added))),
  ).toBe('200');
  expect(await succeeds('user list')).toMatch(
    /second@example.org +supervisor +yes +none +Second/,
  );
  expect(await succeeds('zone list')).toMatch(/north +الشمال/);
});

test('zones that are named in two options all count', async () => {
  await succeeds('zone add south South');
  expect(
    await succeeds(
      'user add third@example.org --name Third --role inspector --zones north --zones south',
    ),
  ).toContain('zones: north,south.');
});

test('"all" lists the present zones, and an empty list is remarked on', async () => {
  const night = 'user set night@example.org';
  expect(
    await succeeds(
      'user add night@example.org --name Night --role supervisor --zones all',
    ),
  ).toMatch(/zones: north,south\.\nPassword/);
  expect(await succeeds(`${night} --role manager --zones ALL`)).toMatch(
    /zones: all\.\nNote: .* all zones/,
  );
  expect(await succeeds(`${night} --role supervisor`)).toMatch(
    /zones: none\.\nNote: .* no zones/,
  );
});

test('a mistake is named, and changes nothing', async () => {
  const before = await succeeds('user list --json');
  const mistakes = {
    'zone add north Again': /already exists/,
    'zone add east,west Both': /no comma/,
    'user add a@example.org, --name A --role manager': /not an e-mail address/,
    'user add \u200ffirst@example.org --name A --role manager':
      /already exists/,
    'user add FIRST@example.org --name A --role manager': /already exists/,
    'user add nobody --name A --role manager': /not an e-mail address/,
    'user add a@example.org --name A --role admin':
      /inspector, supervisor, manager/,
    'user add a@example.org --name A --role manager --password-stdin':
      /at least 10 characters/,
    'user add a@example.org --name A --role manager --password=secret':
      /unknown option/,
    'user set first@example.org --role inspector --zones north,nort':
      /no zone nort\./,
    'user set first@example.org': /Nothing to change/,
    'user sign-out nobody@example.org': /no account/,
  };
  for (const [line, cause] of Object.entries(mistakes)) {
    expect(await run(line, 'short')).toEqual({
      code: 1,
      stdout: '',
      stderr: expect.stringMatching(cause),
    });
  }
  expect(await succeeds('user list --json')).toBe(before);
});
