import { DraftStore } from '../../../src/services/drafts/draftStore';
import { OPEN_VALVE } from '../support/town';
import { worldForEachTest } from '../support/world';

const world = worldForEachTest();
const FORM = { name: 'ReportForm', params: { assetId: OPEN_VALVE } };

const draftsOf = (crew, userId = 'inspector') =>
  crew.run(
    (_dispatch, _getState, { commit }) => new DraftStore(commit, userId),
  );
const read = (drafts, key) => world.time.wait(drafts.read(key));

test('the last of many quick changes outlives a restart, for its author alone', async () => {
  const crew = await world.signedIn('inspector');
  const before = await draftsOf(crew);
  ['"L"', '"Le"', '"Leak"'].forEach(json => before.write('report', json, FORM));
  before.write('note', '"Stiff"');
  before.write('note', null);
  await world.time.pass(0);
  await crew.restart();

  const after = await draftsOf(crew);
  expect([await read(after, 'report'), await read(after, 'note')]).toEqual([
    '"Leak"',
    null,
  ]);
  expect(await world.time.wait(after.latestRoute())).toEqual(FORM);
  expect(await read(await draftsOf(crew, 'manager'), 'report')).toBeNull();
});

test('queuing an item uses up the draft on show, and not one that was on show when the app died', async () => {
  const crew = await world.signedIn('inspector');
  const before = await draftsOf(crew);
  before.show('report');
  before.write('report', '"Leak"');
  await world.time.pass(0);
  await crew.restart();
  await crew.command(OPEN_VALVE, 'close');

  const after = await draftsOf(crew);
  after.show('note');
  after.write('note', '"Stiff"');
  expect(await crew.command(OPEN_VALVE, 'close')).toMatchObject({ ok: false });
  expect(await read(after, 'note')).toBe('"Stiff"');
  await crew.command(OPEN_VALVE, 'open');
  expect([await read(after, 'report'), await read(after, 'note')]).toEqual([
    '"Leak"',
    null,
  ]);
});
