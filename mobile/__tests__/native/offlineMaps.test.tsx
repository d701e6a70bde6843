import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { act, screen } from '@testing-library/react-native/pure';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { CENTRE, RunningServer } from '../../../e2e/support/server';
import { emitterMethods, strict } from './fakes/nativeModule';
import { network } from './fakes/network';
import { launch, quit, see, showMap, tap, type, until } from './phone';

const STREETS = 'mapbox://styles/mapbox/streets-v12';
const PROGRESS = 'MapboxOfflineRegionProgress';
const ERROR = 'MapboxOfflineRegionError';

const folder = mkdtempSync(path.join(tmpdir(), 'waterops-phone-'));
const mockServer = new RunningServer(folder, [
  ...['demo', '--assets', '10'],
  ...['--mapbox-token', 'pk.test'],
]);

jest.mock('../../src/config', () => ({ serverUrl: mockServer.url }));
jest.setTimeout(240_000);

// Here the library's own offline manager runs, over this tile store.
const regions = [];
Object.assign(NativeModules.RNMBXModule, {
  OfflineCallbackName: { Progress: PROGRESS, Error: ERROR },
  OfflinePackDownloadState: { Complete: 'complete' },
});
NativeModules.RNMBXOfflineModule = strict('RNMBXOfflineModule', {
  ...emitterMethods,
  getPacks: async () => regions,
  async pausePackDownload() {},
  async resumePackDownload() {},
  async createPack(options) {
    regions.push(options);
    return options;
  },
});

beforeAll(async () => {
  execFileSync(
    process.execPath,
    ['-e', "require('./scripts/build').buildServer()"],
    { cwd: path.join(__dirname, '../../..') },
  );
  await mockServer.start();
});

afterAll(async () => {
  await quit();
  await mockServer.stop();
  rmSync(folder, { recursive: true });
});

function arrive(completedResourceCount, requiredResourceCount) {
  const payload = {
    name: regions[0].name,
    state: 'active',
    completedResourceCount,
    requiredResourceCount,
    completedResourceSize: completedResourceCount * 500_000,
  };
  act(() => DeviceEventEmitter.emit(PROGRESS, { payload }));
}

/** Draws on the second map, which stands above the main one. */
async function drawRectangle(sw, ne) {
  const { MapView } = require('@rnmapbox/maps');
  const maps = () => screen.UNSAFE_getAllByType(MapView);
  const press = coordinates =>
    act(() => maps()[1].props.onPress({ geometry: { coordinates } }));
  await until(() => expect(maps().length).toBe(2));
  const properties = { center: sw, zoom: 13, bounds: { sw, ne } };
  act(() => maps()[1].props.onCameraChanged({ properties, gestures: {} }));
  // A map takes no taps until its camera has come to rest.
  await act(() => new Promise(rested => setTimeout(rested, 200)));
  press(ne);
  await see('Now tap the opposite corner.');
  press(sw);
  await see('Tap the map to move the nearest corner.');
}

const shownStyle = () =>
  screen.UNSAFE_root.find(view => view.type === 'RNMBXMapView').props.styleURL;

test("a phone keeps Mapbox's streets offline only once it has saved an area", async () => {
  const [, email, password] = /^manager +(\S+) +(\S+)/m.exec(mockServer.output);
  launch();
  await type('E-mail', email);
  await type('Password', password);
  await tap('Sign in');
  await see(/All synced/);
  await showMap(CENTRE);
  await until(() => expect(shownStyle()).toBe(STREETS));

  act(() => network.switchTo('none'));
  await until(() => expect(JSON.parse(shownStyle()).sources).toEqual({}));
  act(() => network.switchTo('cellular'));
  await see(/All synced/);
  const { MapView } = require('@rnmapbox/maps');
  screen.UNSAFE_getByType(MapView).props.onDidFinishLoadingStyle();

  await tap('Offline maps');
  await tap('Save a new area');
  await drawRectangle([35.9, 31.94], [35.92, 31.96]);
  await tap('Save area');
  await tap('Download');
  await until(() => expect(regions).toHaveLength(1));
  expect(regions[0]).toMatchObject({
    styleURL: STREETS,
    minZoom: 10,
    maxZoom: 17,
  });
  expect(
    JSON.parse(regions[0].bounds).features.map(
      each => each.geometry.coordinates,
    ),
  ).toEqual([
    [35.9, 31.94],
    [35.92, 31.96],
  ]);

  arrive(1, 4);
  await see('25%');
  const payload = { name: regions[0].name, message: 'Tile limit exceeded' };
  act(() => DeviceEventEmitter.emit(ERROR, { payload }));
  await see('Cause: Tile limit exceeded');
  await see('Downloading');
  // The resumed download listens a moment after its row changes.
  await until(() => expect(DeviceEventEmitter.listenerCount(PROGRESS)).toBe(1));
  arrive(4, 4);
  await see('Saved');
  act(() => network.switchTo('none'));
  await see('Connect to save an area.');
  await tap('Back');
  expect(shownStyle()).toBe(STREETS);
});
