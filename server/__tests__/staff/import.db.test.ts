import { fileWith } from '../files/support/city';
import { listUsers } from '../../src/accounts/users';
import { saveZones } from '../../src/accounts/zones';
import { importStaff } from '../../src/staff/importStaff';
import { inWindows1256, workbook } from '../files/support/formats';
import { outcome } from '../support/client';
import { waterops } from '../support/processes';
import { startTestServer } from '../support/testServer';

const HEADER = 'email,name,role,zones';
const ROWS = [
  'day@example.org,مفتش النهار,inspector,north',
  'head@example.org,Network Manager,manager,',
  'night@example.org,مشرفة الليل,supervisor,"south,old"',
];
const csv = (...lines) => lines.join('\n');
const STAFF = [
  ['day@example.org', 'مفتش النهار', 'inspector', 'north', true],
  ['head@example.org', 'Network Manager', 'manager', '', true],
  ['night@example.org', 'مشرفة الليل', 'supervisor', 'south,old', true],
];
const inArabic = [
  ['كشف الموظفين'],
  [],
  ['م', 'الاسم', 'البريد الالكتروني', 'الوظيفة', 'المنطقة'],
  [1, 'مفتش  النهار', 'Day@Example.org ', 'مفتش', 'NORTH'],
  [2, 'Network Manager', 'head@example.org', 'مدير', 'الكل'],
  [3, 'مشرفة الليل', 'night@example.org', 'مشرفة', 'South، البلده القديمه'],
];
const joined = separator =>
  inArabic.map(row => row.join(separator)).join('\r\n');

let server;
beforeEach(async () => {
  server = await startTestServer();
  await server.store.write(writer =>
    saveZones(writer, [
      { id: 'old', name: 'البلدة القديمة' },
      { id: '12', name: 'Hill, Upper and Lower' },
      { id: 'a', name: 'Twin' },
      { id: 'b', name: 'Twin' },
    ]),
  );
});

const load = (content, name = 'staff.csv', options = {}) =>
  importStaff(server.store, fileWith(name, content), options);
const stored = async () =>
  (await listUsers(server.store)).map(user => [
    user.email,
    user.fullName,
    user.role,
    user.zoneIds.join(),
    user.active,
  ]);
const run = (content, ...options) =>
  waterops(server.database, [
    'user',
    'import',
    fileWith('staff.csv', content),
    ...options,
  ]);

test('the command prints each new password once, and a second run changes only what differs', async () => {
  const dry = await run(csv(HEADER, ...ROWS), '--dry-run');
  expect(dry.stdout).toMatch(/day@example.org +- .*3 added.*dry run/s);
  expect(await stored()).toEqual([]);

  const { stdout } = await run(csv(HEADER, ...ROWS));
  expect(stdout).toMatch(/Note: head@example.org .* all zones/);
  expect(await stored()).toEqual(STAFF);
  const [, email, password] = /^(day\S+) +(\S+)/m.exec(stdout);
  const logIn = () => server.call('/auth/login', { body: { email, password } });
  const { accessToken: token } = (await logIn()).body;

  const again = await run(
    csv(
      HEADER,
      'day@example.org,مفتش النهار,supervisor,',
      'night@example.org,مشرفة الليل,supervisor,old;south',
    ),
  );
  expect(again.stdout.split('\n')).toEqual([
    'day@example.org: role from inspector to supervisor; zones from north to none.',
    expect.stringMatching(/^Note: day@example.org has no zones/),
    'Active but not in the file, and left as they are: head@example.org.',
    '0 added, 1 changed, 1 unchanged',
    '',
  ]);
  expect((await server.call('/sync', { token })).body.me.role).toBe(
    'supervisor',
  );
  expect(outcome(await logIn())).toBe('200');
});

test.each([
  [
    'semicolons and a byte order mark',
    'staff.csv',
    () => `\ufeff${joined(';')}`,
    {},
  ],
  [
    'Unicode text',
    'staff.txt',
    () => Buffer.from(`\ufeff${joined('\t')}`, 'utf16le'),
    { encoding: 'utf-16le' },
  ],
  [
    'Windows Arabic',
    'STAFF.CSV',
    () => inWindows1256(joined(',')),
    { encoding: 'windows-1256' },
  ],
  ['a workbook', 'staff.xlsx', () => workbook({ الموظفون: inArabic }), {}],
])(
  "an office's list reads like a clean one: %s",
  async (_, name, content, options) => {
    await load(await content(), name, options);
    expect(await stored()).toEqual(STAFF);
  },
);

test('zones are read by id or name, with any separator', async () => {
  const cells = {
    'north south': 'north,south',
    'North / South': 'north,south',
    'North and south\nNORTH': 'north,south',
    'North والبلدة القديمة': 'north,old',
    'Hill, Upper and Lower': '12',
    '١٢': '12',
    All: '12,a,b,north,old,south',
    '-': '',
  };
  await load(
    csv(
      HEADER,
      ...Object.keys(cells).map(
        (cell, i) => `${i}@example.org,Crew,inspector,"${cell}"`,
      ),
    ),
  );
  expect((await stored()).map(user => user[3])).toEqual(Object.values(cells));
});

test('an account is activated or deactivated only by a cell that says so', async () => {
  const activeAfter = async (...lines) => {
    await load(csv(...lines));
    return (await stored())[0][4];
  };
  expect(await activeAfter(`${HEADER},Active`, `${ROWS[0]},No`)).toBe(false);
  expect(await activeAfter(HEADER, ROWS[0])).toBe(false);
  expect(await activeAfter(`${HEADER},Active`, `${ROWS[0]},`)).toBe(false);
  expect(await activeAfter(`${HEADER},Active`, `${ROWS[0]},نعم`)).toBe(true);
});

test('every faulty row is named, and nothing is imported', async () => {
  const { code, stdout, stderr } = await run(
    csv(
      HEADER,
      ROWS[0],
      'DAY@example.org,Again,inspector,south',
      'nobody,Crew,inspector,north',
      'a@example.org,,inspector,north',
      'b@example.org,Crew,foreman,north',
      'c@example.org,Crew,manager,North South',
      'd@example.org,Crew,manager,1 2',
      'e@example.org,Crew,inspector,Twin',
      'f@example.org,Crew,inspector,north,south',
    ),
  );
  expect([code, stdout]).toEqual([1, '']);
  expect(stderr.trim().split('\n')).toEqual(
    [
      /Row 3: .* also in row 2/,
      /Row 4: .* not an e-mail address/,
      /Row 5: a name/,
      /Row 6: the role "foreman"/,
      /Row 7: there is no zone "North South"/,
      /Row 8: there is no zone "1 2"/,
      /Row 9: "Twin" names several zones.*"a", "b"/,
      /Row 10: /,
      /Nothing was imported/,
    ].map(expect.stringMatching),
  );
  expect(await stored()).toEqual([]);
});

test('a name that would send commands to a terminal is refused', async () => {
  await expect(
    load(csv(HEADER, 'a@example.org,\u001b[32mCrew,inspector,north')),
  ).rejects.toThrow('Row 2: the name " [32mCrew" holds control characters');
});

test('a name whose Arabic letters Excel has lost is refused', async () => {
  await expect(
    load(csv(HEADER, 'a@example.org,???? ???,inspector,north')),
  ).rejects.toThrow(/Row 2: .*CSV UTF-8/);
});

test('a list whose zones column is not found is refused, as it would give a manager all zones', async () => {
  await expect(load(csv('email,name,role,patch', ROWS[1]))).rejects.toThrow(
    /No column for zones.*"patch"/,
  );
});
