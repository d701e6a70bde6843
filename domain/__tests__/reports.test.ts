import { transitionsOffered } from '../src';
import {
  inspector,
  manager,
  minute,
  smallNetwork,
  supervisor,
} from './network';

const resolve = { statusChange: 'resolved' };
const start = { statusChange: 'in_progress' };
const close = { statusChange: 'closed' };

test('the lock holds until the last open report of any priority ends, and returns on reopening', () => {
  const network = smallNetwork();
  const minor = network.report('low');
  expect(network.valve().underMaintenance).toBe(false);
  const urgent = network.report('urgent');
  network.update(supervisor, urgent, resolve);
  expect(network.valve().underMaintenance).toBe(true);
  network.update(manager, minor, close);
  expect(network.valve().underMaintenance).toBe(false);
  network.update(manager, urgent, start);
  expect(network.valve().underMaintenance).toBe(true);
});

test('a report keeps when work on it ended, until an update reopens it', () => {
  const { ledger, report, update } = smallNetwork();
  const id = report('low');
  const steps = [start, resolve, { text: 'Dry' }, start, resolve, close];
  const after = steps.map((fields, step) => [
    ledger.reportUpdates.get(update(manager, id, fields, 10 + step).id)
      .reopened,
    ledger.reports.get(id).resolvedAt,
  ]);
  expect(after).toEqual([
    [false, null],
    [false, minute(11)],
    [false, minute(11)],
    [true, null],
    [false, minute(14)],
    [false, minute(14)],
  ]);
});

test.each([
  [inspector, 'new', []],
  [supervisor, 'new', ['assigned', 'in_progress', 'resolved']],
  [supervisor, 'resolved', []],
  [manager, 'in_progress', ['assigned', 'resolved', 'closed']],
  [manager, 'resolved', ['assigned', 'in_progress', 'closed']],
  [manager, 'closed', []],
])('%j is offered, from %s, %j', (actor, from, offered) => {
  expect(transitionsOffered(actor, from)).toEqual(offered);
});

test('an older resolve neither undoes a later start nor lifts its lock', () => {
  const network = smallNetwork();
  const report = network.report('urgent');
  network.update(manager, report, start, 9, 1);
  expect(network.update(supervisor, report, resolve, 5, 1).outcome).toBe(
    'superseded',
  );
  expect(network.valve().underMaintenance).toBe(true);
});

test('an unseen resolve supersedes even a later change, whose text is kept', () => {
  const network = smallNetwork();
  const report = network.report('low');
  network.update(manager, report, resolve, 5, 1);
  const { outcome } = network.update(
    supervisor,
    report,
    { ...start, text: 'Digging' },
    9,
    1,
  );
  expect(outcome).toBe('superseded');
  expect([...network.ledger.reportUpdates.values()].slice(1)).toEqual([
    expect.objectContaining({ text: 'Digging', statusChange: null }),
  ]);
  expect(network.ledger.reports.get(report).status).toBe('resolved');
});

test('a report resolved unseen can still be closed, and closed is final', () => {
  const network = smallNetwork();
  const report = network.report('low');
  network.update(supervisor, report, resolve, 5, 1);
  expect(network.update(manager, report, close, 4, 1).outcome).toBe('accepted');
  expect(network.update(manager, report, start).outcome).toBe('bad_transition');
  expect(network.update(inspector, report, { text: 'Dry now' }).outcome).toBe(
    'accepted',
  );
});

test('a report goes only to an active user who covers its zone', () => {
  const network = smallNetwork();
  const report = network.report('low');
  network.ledger.users.set('south', {
    ...inspector,
    zoneIds: ['south'],
    active: true,
  });
  network.ledger.users.set('gone', { ...inspector, active: false });
  const outcomes = ['south', 'gone', 'nobody', undefined, 'inspector'].map(
    assigneeId =>
      network.update(supervisor, report, {
        statusChange: 'assigned',
        assigneeId,
      }).outcome,
  );
  expect(outcomes).toEqual([
    'bad_transition',
    'bad_transition',
    'bad_transition',
    'invalid',
    'accepted',
  ]);
});

test("a retired asset's report can be resolved but not reopened", () => {
  const network = smallNetwork();
  const report = network.report('low');
  network.edit({ retired: true }, 2, 1);
  expect(network.update(supervisor, report, resolve).outcome).toBe('accepted');
  expect(network.update(manager, report, start).outcome).toBe('retired');
});
