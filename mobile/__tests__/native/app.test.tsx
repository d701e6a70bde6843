import '@testing-library/react-native/dont-cleanup-after-each';
import { act, screen, within } from '@testing-library/react-native/pure';
import { DeviceEventEmitter, I18nManager } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { CENTRE } from '../../../e2e/support/server';
import { ar } from '../../src/i18n/ar';
import { migrations } from '../../src/services/database/migrations';
import { cameraStops } from './fakes/mapbox';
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
  type,
  until,
} from './phone';
import { appWithServer, signIn } from './withServer';

const server = appWithServer();

const statusCard = () => within(screen.getByTestId('asset-status'));

function moveKeyboard(event) {
  const endCoordinates = { screenX: 0, screenY: 420, width: 390, height: 280 };
  act(() => DeviceEventEmitter.emit(event, { endCoordinates }));
}

function pullSheet(translationY) {
  act(() =>
    fireGestureHandler(getByGestureTestId('sheet-pull'), [{ translationY }]),
  );
}

test('an inspector closes a valve with no signal, and it arrives after a restart', async () => {
  await server.addAsset('V-1', { status: 'open' });
  launch();
  await signIn('inspector');
  await see(/All synced/);
  expect(keychain.entries.size).toBe(1);
  await showMap(CENTRE);
  await until(() =>
    expect(markerOf('V-1')).toMatchObject({ image: 'valve-open' }),
  );

  act(() => network.switchTo('none'));
  await tapMap(CENTRE);
  await tap('Close');
  await type('Note (optional)', 'أُغلق بسبب تسرب');
  await tap('Confirm');
  await see(/1 queued/);
  await see('Closed');

  await quit();
  launch();
  await see(/1 queued/);
  await showMap(CENTRE);
  await until(() =>
    expect(markerOf('V-1')).toMatchObject({
      image: 'valve-closed',
      unsent: 'pending',
    }),
  );

  act(() => network.switchTo('cellular'));
  await see(/All synced/);
  await until(() => expect(markerOf('V-1').unsent).toBeFalsy());
  expect(await server.call('colleague', '/sync')).toMatchObject({
    assets: [{ code: 'V-1', status: 'closed' }],
    commands: [{ state: 'accepted', note: 'أُغلق بسبب تسرب' }],
  });
});

test('work outlasts a full disk, a failing server and an older app, and each says so', async () => {
  const place = { lat: CENTRE.lat - 0.001, lng: CENTRE.lng };
  await server.addAsset('V-2', { status: 'open', ...place });
  const openValve = async () => {
    await showMap(place);
    await until(() => expect(markerOf('V-2')).toBeDefined());
    await tapMap(place);
  };
  launch();
  await signIn('inspector');
  await see(/All synced/);
  await openValve();
  await tap('Close');
  await type('Note (optional)', 'Stiff spindle');
  moveKeyboard('keyboardDidShow');
  expect(screen.queryByText('Cancel')).toBeNull();
  moveKeyboard('keyboardDidHide');
  pullSheet(20);
  await see('Cancel');
  pullSheet(200);
  await tap('Keep editing');

  sqlite.isFull = true;
  await tap('Confirm');
  await see(/^Not saved: this device could not store it/);
  expect(screen.getByDisplayValue('Stiff spindle')).toBeTruthy();
  expect(statusCard().getByText('Open')).toBeTruthy();
  sqlite.isFull = false;
  act(() => network.switchTo('none'));
  await tap('Confirm');
  await see(/1 queued/);

  await quit();
  sqlite.alter(`PRAGMA user_version = ${migrations.length + 1}`);
  launch();
  await see('Update the app');

  await quit();
  sqlite.alter(`PRAGMA user_version = ${migrations.length}`);
  sqlite.alter('UPDATE outbox SET attempts = 9');
  network.brokenPath = '/outbox';
  network.switchTo('wifi');
  launch();
  await see('1 sync error');
  await openValve();
  await see('Your change has not reached the server');
  expect(statusCard().getAllByText(/^(Closed|Not sent)$/)).toHaveLength(2);
  await tap('Open Sync Queue');
  await see(/Stopped after 10 attempts/);

  network.brokenPath = null;
  await tap('Retry');
  await see('Nothing waiting');
  expect((await server.call('colleague', '/sync')).commands).toContainEqual(
    expect.objectContaining({ state: 'accepted', note: 'Stiff spindle' }),
  );
});

test('the app works on after Android rebuilds its screen, and notices give way to the keyboard', async () => {
  const place = { lat: CENTRE.lat + 0.002, lng: CENTRE.lng };
  const valve = await server.addAsset('V-4', {
    status: 'unknown',
    ...place,
  });
  launch();
  await signIn('inspector');
  await see(/All synced/);

  // As on a change of text size, the new screen does not wait for the old one's database.
  screen.unmount();
  launch();
  await see(/All synced/);
  act(() => network.switchTo('none'));
  await showMap(place);
  await until(() => expect(markerOf('V-4')).toBeDefined());
  await tapMap(place);
  await tap('Close');
  await tap('Confirm');
  await see(/1 queued/);

  await server.operate('colleague', valve, 'open');
  act(() => network.switchTo('wifi'));
  await see('Rejected: Close V-4');
  moveKeyboard('keyboardDidShow');
  expect(screen.queryByText('Rejected: Close V-4')).toBeNull();
  moveKeyboard('keyboardDidHide');
  await see('Rejected: Close V-4');
});

test('a manager reaches every screen, and is asked to reopen for Arabic', async () => {
  const place = { lat: CENTRE.lat + 0.001, lng: CENTRE.lng };
  const well = await server.addAsset('W-1', {
    type: 'well',
    status: 'stopped',
    ...place,
  });
  await server.addLine('L-1', [CENTRE, place]);
  await server.operate('supervisor', well, 'start');
  const report = await server.addReport('inspector', well, {
    title: 'Noisy pump',
  });
  launch();
  await signIn('manager');
  await see(/All synced/);
  await showMap(place);
  await until(() => expect(markerOf('W-1')).toBeDefined());
  await tap('My location');
  await until(() =>
    expect(JSON.stringify(cameraStops)).toContain(
      `[${CENTRE.lng},${CENTRE.lat}]`,
    ),
  );

  await tapMap(place);
  await tap('Edit');
  await see('Edit W-1');
  await tap('Back');
  await tap('New report');
  await type('Title', 'Cracked casing');
  await tap('File report');
  await see('Report filed');
  await tap('Back');

  await tap('Reports', 'tab');
  await tap(/Noisy pump/);
  await tap('Resolve');
  await type('Note (optional)', 'Bearing replaced');
  await server.send('supervisor', 'reportUpdate', {
    reportId: report.id,
    text: '',
    statusChange: 'resolved',
    createdAt: new Date().toISOString(),
  });
  await see('Reopen');
  await tap('Confirm');
  await see(/^Someone else changed the status first/);
  await see('Bearing replaced');
  await tap('Back');
  await tap('History', 'tab');
  await see(/Shift Supervisor/);

  await tap('Profile', 'tab');
  await tap(/Offline Maps/);
  await see('No saved areas');
  await tap('Back');
  await tap(/All synced/);
  await see('Nothing waiting');
  await tap('Back');

  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  await tap('العربية', 'radio');
  await see(ar.common.language.restartTitle);
  expect(forceRTL).toHaveBeenCalledWith(true);
  const { translator } = require('../../src/i18n');
  expect(translator.services.pluralResolver.getSuffixes('ar')).toHaveLength(6);
});

test('an inspector isolates a burst with no signal', async () => {
  const east = degrees => ({
    lat: CENTRE.lat - 0.002,
    lng: CENTRE.lng + degrees,
  });
  await server.addLine('L-2', [east(-0.003), east(0.003)]);
  await server.addAsset('V-3', { status: 'open', ...east(0.001) });
  launch();
  await signIn('inspector');
  await see(/All synced/);
  act(() => network.switchTo('none'));
  await showMap(east(0));
  await until(() => expect(markerOf('L-2')).toBeDefined());
  await tapMap(east(0));
  await tap('Isolate here');
  await tap('Start isolation');
  await see('0 of 1 closed');
  await tap('Close · V-3');
  await tap('Confirm');
  await see('1 of 1 closed');
});
