import { isOpenStatus, priorities, reportStatuses } from '@waterops/domain';
import fc from 'fast-check';
import {
  readOpenReports,
  readReportPage,
  reportTabs,
} from '../../src/features/reports/reportRows';
import { openDatabase } from '../../src/services/database';
import { openNodeDriver } from '../drivers/nodeDriver';

const ME = 'me';

// Few distinct times, so that pages often break among reports of one instant.
const traits = fc.record({
  assetId: fc.constantFrom('a', 'b'),
  priority: fc.constantFrom(...priorities),
  status: fc.constantFrom(...reportStatuses),
  createdBy: fc.constantFrom(ME, 'other'),
  assigneeId: fc.constantFrom(ME, 'other', null),
  createdAt: fc.nat(5).map(day => new Date(day * 86_400_000).toISOString()),
});

function someReports(count, seed) {
  return fc.sample(traits, { numRuns: count, seed }).map((report, place) => ({
    ...report,
    id: String(place).padStart(5, '0'),
    title: 'Leak',
    description: '',
    updatedAt: report.createdAt,
    version: 1,
  }));
}

function insertion(table, row) {
  const columns = Object.keys(row);
  return {
    sql: `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`,
    params: Object.values(row),
  };
}

async function deviceWith(stored, pending = []) {
  const db = await openDatabase(openNodeDriver());
  const twins = pending.map(report => ({
    ...report,
    unsent: 'pending',
    subjectId: report.assetId,
  }));
  await db.transaction(sql =>
    sql.execute([
      ...stored.map(row => insertion('reports', row)),
      ...twins.map(row => insertion('pendingReports', row)),
    ]),
  );
  return db;
}

const belongsTo = {
  open: report => isOpenStatus(report.status),
  mine: report => report.createdBy === ME || report.assigneeId === ME,
  done: report => !isOpenStatus(report.status),
};

function inListOrder(reports, tab) {
  const key = ({ status, priority, createdAt, id }) => {
    const needsSomeone =
      tab === 'done' ? status === 'resolved' : isOpenStatus(status);
    return `${+needsSomeone}${priorities.indexOf(priority)}${createdAt}${id}`;
  };
  return reports
    .filter(belongsTo[tab])
    .sort((a, b) => (key(a) < key(b) ? 1 : -1))
    .map(report => report.id);
}

test.each(reportTabs)(
  'the pages of %s hold each of its reports once, in order, unsent changes included',
  async tab => {
    const stored = someReports(600, 1);
    const pending = someReports(100, 2);
    const db = await deviceWith(stored, pending);

    const listed = [];
    let after = null;
    do {
      const page = await readReportPage(db, tab, ME, after);
      listed.push(...page.reports.map(report => report.id));
      after = page.next;
    } while (after);

    expect(listed).toEqual(
      inListOrder([...pending, ...stored.slice(pending.length)], tab),
    );
  },
);

test('a page is read from the index, with no scan or sort of the stored reports', async () => {
  const db = await deviceWith(someReports(600, 1));
  const plans = [];
  const explaining = {
    query: async (sql, params) => {
      if (sql.includes('shownReports')) {
        const steps = await db.query(`EXPLAIN QUERY PLAN ${sql}`, params);
        plans.push(steps.map(step => step.detail).join('\n'));
      }
      return db.query(sql, params);
    },
  };
  for (const tab of reportTabs) {
    const { next } = await readReportPage(explaining, tab, ME, null);
    await readReportPage(explaining, tab, ME, next);
  }

  expect(plans.length).toBeGreaterThanOrEqual(6);
  for (const plan of plans) {
    const [storedSide] = plan.split('RIGHT\n');
    expect(storedSide).toContain('USING INDEX reportsByUrgency');
    expect(storedSide).not.toContain('TEMP B-TREE');
  }
});

test('an asset’s open reports come urgent first', async () => {
  const reports = someReports(60, 3);
  const open = await readOpenReports(await deviceWith(reports), 'a', 10);
  const expected = inListOrder(
    reports.filter(report => report.assetId === 'a'),
    'open',
  );
  expect(open.map(report => report.id)).toEqual(expected.slice(0, 10));
});
