import { act, screen } from '@testing-library/react-native/pure';
import { CENTRE } from '../../../e2e/support/server';
import { DraftStore } from '../../src/services/drafts/draftStore';
import { network } from './fakes/network';
import { launch, quit, see, showMap, tap, tapMap, type, until } from './phone';
import { appWithServer, signIn } from './withServer';

const server = appWithServer();

/** So many metres east of the centre. */
const at = metres => ({ lat: CENTRE.lat, lng: CENTRE.lng + metres / 94_500 });
const now = () => new Date().toISOString();

let line;
let west;
let east;
beforeAll(async () => {
  line = await server.addLine('L-1', [at(-400), at(400)]);
  const well = { type: 'well', status: 'running' };
  await server.addAsset('W-1', { ...well, ...at(-400) });
  west = await server.addAsset('V-WEST', { status: 'open', ...at(-200) });
  east = await server.addAsset('V-EAST', { status: 'closed', ...at(200) });
});

const isolate = (account, fields) =>
  server.send(account, 'job', {
    type: 'isolation',
    lineId: line.id,
    ...at(0),
    marks: [],
    createdAt: now(),
    ...fields,
  });

async function openMap(account) {
  launch();
  await signIn(account);
  await see(/All synced/);
  await showMap(CENTRE);
}

test('two leaks on one line keep separate drafts', async () => {
  const writes = jest.spyOn(DraftStore.prototype, 'write');
  const title = () => screen.getByLabelText('Title').props.value;
  async function reportAt(place) {
    await showMap(place);
    await until(async () => {
      await tapMap(place);
      screen.getByText('Report here');
    }, 500);
    await tap('Report here');
    await until(title);
  }
  async function writeAndRestart(text) {
    await type('Title', text);
    // A read is answered after the writes that wait.
    await writes.mock.contexts.at(-1).latestRoute();
    await quit();
    launch();
    await see(/had not finished is kept/);
  }

  await openMap('inspector');
  await reportAt(at(-80));
  await writeAndRestart('By the school');
  await reportAt(at(80));
  await writeAndRestart('By the bakery');
  await reportAt(at(-80));
  await until(() => expect(title()).toBe('By the school'));
});

test('Now heads a plan apart from the jobs under way', async () => {
  const plannedFor = new Date(Date.now() + 86_400_000).toISOString();
  await isolate('supervisor', { plannedFor });
  await openMap('inspector');
  await tap(/^Now/);
  await see('Shutdown on L-1');
  await see('Planned shutdowns');
  expect(screen.queryByText('Jobs under way')).toBeNull();
});

describe('during an isolation', () => {
  beforeAll(() =>
    isolate('inspector', {
      marks: [west, east].map(({ id }) => ({ assetId: id, mark: 'listed' })),
    }),
  );

  test('who loses water follows the job’s valves with no signal', async () => {
    await openMap('inspector');
    act(() => network.switchTo('none'));
    await tap('Burst on L-1');
    await see(/1 line.*200 m/);
    await tap(/It stays shut/);
    await tap('Confirm');
    await see('No other line loses water.');
  });

  test('Dismiss clears only the alert on show', async () => {
    await server.operate('inspector', west, 'close');
    await openMap('inspector');
    for (const valve of [west, east]) {
      await server.operate('colleague', valve, 'open');
    }
    await until(() => screen.getByLabelText(/2 unread alerts/));
    await see(/V-EAST.* was opened during/);
    await tap('Dismiss');
    await see(/V-WEST.* was opened during/);
  });
});
