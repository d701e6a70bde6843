import { act, screen } from '@testing-library/react-native/pure';
import { AppState } from 'react-native';
import { CENTRE } from '../../../e2e/support/server';
import { PERIODIC, scheduler } from './fakes/background';
import { network } from './fakes/network';
import { sqlite } from './fakes/sqlite';
import { keychain } from './fakes/storage';
import {
  launch,
  markerOf,
  quit,
  see,
  showMap,
  tap,
  tapMap,
  until,
} from './phone';
import { appWithServer, signIn } from './withServer';

const FIRST_TRY = 'com.transistorsoft.outbox';
const SECOND_TRY = 'com.transistorsoft.outbox-again';

const server = appWithServer();
let valves = 0;

async function operate(action, queued) {
  await tap(action);
  await tap('Confirm');
  await see(new RegExp(`${queued} queued`));
  await until(() => expect(screen.queryAllByText('Confirm').length).toBe(0));
}

/** Gives a function that asks the server for the valve's status. */
async function closeValveWithNoSignal() {
  const code = `V-${++valves}`;
  const place = { lat: CENTRE.lat + valves / 1000, lng: CENTRE.lng };
  await server.addAsset(code, { status: 'open', ...place });
  launch();
  await signIn('inspector');
  await see(/All synced/);
  await showMap(place);
  await until(() => expect(markerOf(code)).toBeDefined());
  act(() => network.switchTo('none'));
  await tapMap(place);
  await operate('Close', 1);
  return async () => {
    const { assets } = await server.call('colleague', '/sync');
    return assets.find(asset => asset.code === code).status;
  };
}

async function pocket() {
  scheduler.tasks.clear();
  AppState.addEventListener.mock.calls.forEach(
    ([event, listener]) => event === 'change' && listener('background'),
  );
  await until(() => expect(scheduler.tasks.has(FIRST_TRY)).toBe(true));
}

test('a pocketed phone sends on reaching signal, though it still says "none", and tries again if cut short', async () => {
  const status = await closeValveWithNoSignal();
  await pocket();
  expect(scheduler.tasks.get(FIRST_TRY)).toMatchObject({
    requiredNetworkType: 1,
    requiresNetworkConnectivity: true,
  });

  network.attachUnannounced();
  network.brokenPath = '/outbox';
  const firstRun = scheduler.run(FIRST_TRY);
  await until(() => expect(network.batchSizes).toEqual([1]));
  scheduler.timeOut(FIRST_TRY);
  await firstRun;

  network.brokenPath = null;
  await Promise.all([SECOND_TRY, PERIODIC].map(id => scheduler.run(id)));
  expect(await status()).toBe('closed');
  expect(network.batchSizes).toEqual([1, 1]);
  await see(/All synced/);
});

test('with no screen it sends too, and a locked keychain signs no one out', async () => {
  const status = await closeValveWithNoSignal();
  await pocket();
  await quit();
  network.switchTo('cellular');

  keychain.isLocked = true;
  await scheduler.run(FIRST_TRY);
  keychain.isLocked = false;
  expect(await status()).toBe('open');

  await scheduler.run(SECOND_TRY);
  expect(await status()).toBe('closed');
  await until(() => expect(sqlite.isOpen()).toBe(false));
  launch();
  await see(/All synced/);
});

test('opening the app during a background run joins its engine', async () => {
  const status = await closeValveWithNoSignal();
  await pocket();
  await quit();
  network.switchTo('cellular');

  const run = scheduler.run(PERIODIC);
  await until(() => expect(sqlite.isOpen()).toBe(true), 1);
  launch();
  await run;
  await see(/All synced/);
  expect(await status()).toBe('closed');
  expect(network.batchSizes).toEqual([1]);
  expect(sqlite.isOpen()).toBe(true);
});

test('a link too slow for a batch gets half of it', async () => {
  const status = await closeValveWithNoSignal();
  await operate('Open', 2);
  await operate('Close', 3);
  network.mostItemsInTime = 2;
  act(() => network.switchTo('cellular'));
  await until(() => expect(network.batchSizes[0]).toBe(3));
  await pocket();
  await scheduler.run(FIRST_TRY);
  expect(network.batchSizes).toEqual([3, 2, 1]);
  expect(await status()).toBe('closed');
});

test('a damaged database is kept, its outbox is saved and sent, and the user is told', async () => {
  const status = await closeValveWithNoSignal();
  await quit();
  sqlite.damage('assets');

  launch();
  await see(/All queued actions were saved[^]*The map has gaps/);
  await tap('Continue');
  await see(/1 queued/);
  act(() => network.switchTo('wifi'));
  await see(/All synced/);
  expect(await status()).toBe('closed');
  expect(sqlite.fileNames()).toEqual(['waterops.db', 'waterops-2.db']);

  await quit();
  launch();
  await see(/All synced/);
});

test('a database that does not open at all is kept too, and the user is told what may be lost', async () => {
  await closeValveWithNoSignal();
  await quit();
  sqlite.damage('sqlite_master');

  launch();
  await see(/Some unsent actions or photos may be lost/);
  await tap('Continue');
  act(() => network.switchTo('wifi'));
  await signIn('inspector');
  await see(/All synced/);
  expect(sqlite.fileNames()).toContain('waterops.db');
});
