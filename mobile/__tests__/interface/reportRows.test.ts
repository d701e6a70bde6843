import { isOpenStatus, priorities, reportStatuses } from '@waterops/domain';
import fc from 'fast-check';
import {
  readAllReports,
  readOpenReports,
  readReportPage,
  reportTabs,
} from '../../src/features/reports/reportRows';
import { openDatabase } from '../../src/services/database';
import { migrations } from '../../src/services/database/migrations';
import { deskSchema } from '../../src/services/database/migrations/011-desk';
import { openNodeDriver } from '../drivers/nodeDriver';

const ME = 'me';

// Few distinct times, so that pages often break among reports of one instant.
const time = fc.nat(5).map(day => new Date(day * 86_400_000).toISOString());
const traits = fc.record({
  assetId: fc.constantFrom('a', 'b', ''),
  title: fc.constantFrom('Leak', 'broken cover', 'تسرُّب عند المدرسة'),
  priority: fc.constantFrom(...priorities),
  status: fc.constantFrom(...reportStatuses),
  createdBy: fc.constantFrom(ME, 'other'),
  assigneeId: fc.constantFrom(ME, 'other', null),
  createdAt: time,
  updatedAt: time,
  resolvedAt: fc.option(time),
});

function someReports(count, seed) {
  return fc.sample(traits, { numRuns: count, seed }).map((report, place) => ({
    ...report,
    id: String(place).padStart(5, '0'),
    lineId: report.assetId ? null : 'line',
    description: '',
    version: 1,
  }));
}

const codes = { a: 'V-12', b: 'W-3', '': 'L-7' };
const town = [
  `INSERT INTO zones (id, name) VALUES ('1', 'West'), ('2', 'East')`,
  `INSERT INTO users (id, fullName, role, active, zoneIds)
   VALUES ('me', 'Night crew', 'inspector', 1, '[]'), ('other', 'day crew', 'inspector', 1, '[]')`,
  ...['a', 'b'].map(
    id => `INSERT INTO assets (id, type, code, name, zoneId, lat, lng, status,
      underMaintenance, retired, updatedAt, updatedBy, version)
      VALUES ('${id}', 'valve', '${codes[id]}', '', '1', 31, 35, 'open', 0, 0, '', '', 1)`,
  ),
  `INSERT INTO waterLines (id, code, zoneId, points, retired, updatedAt, updatedBy, version)
   VALUES ('line', 'L-7', '2', '[]', 0, '', '', 1)`,
];

function insertion(table, row) {
  const columns = Object.keys(row);
  return {
    sql: `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`,
    params: Object.values(row),
  };
}

/** The rows go in before the upgrade that derives their order, so that it is tested too. */
async function upgradedDevice() {
  const driver = openNodeDriver();
  for (const step of migrations
    .slice(0, migrations.indexOf(deskSchema))
    .flat()) {
    await (typeof step === 'string'
      ? driver.execute([{ sql: step }])
      : step(driver));
  }
  await driver.execute([
    ...town.map(sql => ({ sql })),
    ...stored.map(row => insertion('reports', row)),
    ...pending.map(row =>
      insertion('pendingReports', {
        ...row,
        unsent: 'pending',
        subjectId: row.assetId,
      }),
    ),
    { sql: `PRAGMA user_version = ${migrations.indexOf(deskSchema)}` },
  ]);
  return openDatabase(driver);
}

const belongsTo = {
  open: report => isOpenStatus(report.status),
  mine: report => report.createdBy === ME || report.assigneeId === ME,
  done: report => !isOpenStatus(report.status),
};
const finishOf = report =>
  belongsTo.done(report) ? (report.resolvedAt ?? report.updatedAt) : '';
const ids = reports => reports.map(report => report.id);

function inListOrder(reports, tab) {
  const key = report =>
    (finishOf(report) ||
      `open${priorities.indexOf(report.priority)}${report.createdAt}`) +
    report.id;
  return reports
    .filter(belongsTo[tab])
    .sort((a, b) => (key(a) < key(b) ? 1 : -1));
}

const stored = someReports(2_100, 1);
const pending = someReports(100, 2);
const all = [...pending, ...stored.slice(pending.length)];
let db;
beforeAll(async () => (db = await upgradedDevice()));

/** The list's pages and the CSV's batches must agree. */
async function listed(query) {
  const [paged, whole] = [[], []];
  for (let next = 0; next !== null;) {
    const page = await readReportPage(db, { userId: ME, ...query }, next);
    paged.push(...page.reports);
    next = page.next;
  }
  await readAllReports(db, { userId: ME, ...query }, rows =>
    whole.push(...rows),
  );
  expect(ids(whole)).toEqual(ids(paged));
  return ids(paged);
}

test.each(reportTabs)(
  '%s holds each of its reports once, urgent or latest finished first, unsent changes included',
  async tab => {
    expect(await listed({ tab })).toEqual(ids(inListOrder(all, tab)));
  },
);

test.each([
  ['code', report => codes[report.assetId]],
  ['title', report => report.title.toLowerCase()],
  ['zone', report => (report.lineId ? 'East' : 'West')],
  ['priority', report => priorities.indexOf(report.priority)],
  ['status', report => reportStatuses.indexOf(report.status)],
  ['assignee', report => [null, 'other', ME].indexOf(report.assigneeId)],
  ['filed', report => report.createdAt],
  ['finished', finishOf],
])('a sort by %s takes in every page', async (by, key) => {
  for (const [order, sign] of Object.entries({ asc: 1, desc: -1 })) {
    const expected = inListOrder(all, 'mine').sort(
      (a, b) => sign * ((key(a) > key(b)) - (key(a) < key(b))),
    );
    expect(await listed({ tab: 'mine', sort: { by, order } })).toEqual(
      ids(expected),
    );
  }
});

test.each([
  [{ search: 'v-١٢' }, report => report.assetId === 'a'],
  [{ search: 'LEAK l7' }, report => report.lineId && report.title === 'Leak'],
  [{ search: 'المدرسه تسرب' }, report => report.title.includes('عند')],
  [{ search: "%'" }, () => false],
  [
    { filter: { zoneId: '2', priority: 'high', assigneeId: ME } },
    report =>
      report.lineId && report.priority === 'high' && report.assigneeId === ME,
  ],
  [{ filter: { status: 'closed' } }, report => report.status === 'closed'],
])('%j narrows every tab', async (query, isMatch) => {
  for (const tab of reportTabs) {
    expect(await listed({ tab, ...query })).toEqual(
      ids(inListOrder(all.filter(isMatch), tab)),
    );
  }
});

test('a page is read from the index, with no scan or sort of the stored reports', async () => {
  const plans = [];
  const explaining = {
    query: async (sql, params) => {
      if (sql.includes('ORDER BY')) {
        const steps = await db.query(`EXPLAIN QUERY PLAN ${sql}`, params);
        plans.push(steps.map(step => step.detail).join('\n'));
      }
      return db.query(sql, params);
    },
  };
  for (const tab of reportTabs) {
    const { next } = await readReportPage(explaining, { tab, userId: ME }, 0);
    await readReportPage(explaining, { tab, userId: ME }, next);
  }

  expect(plans.length).toBeGreaterThanOrEqual(6);
  for (const plan of plans) {
    const [storedSide] = plan.split('RIGHT\n');
    expect(storedSide).toContain('INDEX reportsInListOrder');
    expect(storedSide).not.toContain('TEMP B-TREE');
  }
});

test('an asset’s open reports come urgent first', async () => {
  const expected = inListOrder(
    all.filter(report => report.assetId === 'a'),
    'open',
  );
  expect(ids(await readOpenReports(db, 'a', 200))).toEqual(
    ids(expected).slice(0, 200),
  );
});
