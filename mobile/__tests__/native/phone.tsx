// Without the automatic clean-up, which would not wait for the database to close.
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { sqlite } from './fakes/sqlite';

const PATIENCE = { timeout: 20_000 };
// The app's loops redraw it outside `act`, and react-native-modal uses a deprecated API.
const EXPECTED_WARNINGS = /not wrapped in act|InteractionManager/;
const SCREEN = { x: 0, y: 0, width: 390, height: 700 };

export const until = (check, interval = 50) =>
  waitFor(check, { ...PATIENCE, interval });

export function failOnWarnings() {
  const complaints = [];
  beforeEach(() => {
    for (const level of ['error', 'warn']) {
      jest.spyOn(console, level).mockImplementation((...words) => {
        if (!EXPECTED_WARNINGS.test(words[0])) {
          complaints.push(words.join(' '));
        }
      });
    }
  });
  afterEach(() => expect(complaints.splice(0)).toEqual([]));
}

export async function see(text) {
  await screen.findByText(text, {}, PATIENCE);
  // A browser shows a string outside a text element, but a phone does not.
  const holdingText = nativeViews('View').filter(view =>
    view.children.some(child => typeof child === 'string'),
  );
  expect(holdingText.map(ancestryOf)).toEqual([]);
}

export async function tap(name, role = 'button') {
  const usable = { name, disabled: false };
  fireEvent.press(await screen.findByRole(role, usable, PATIENCE));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);
}

export function launch() {
  require('../../index');
  const { App } = require('../../App');
  render(<App />);
}

export async function quit() {
  screen.unmount();
  await until(() => expect(sqlite.isOpen()).toBe(false));
}

const ancestryOf = view =>
  view
    ? `${view.type.displayName ?? view.type.name ?? ''} ${ancestryOf(view.parent)}`
    : '';

const nativeViews = name =>
  screen.UNSAFE_root.findAll(view => view.type === name);

/** Does what the native map does on appearing: takes its size, and says where it looks. */
export async function showMap({ lat, lng }, zoom = 16) {
  const { MapView } = require('@rnmapbox/maps');
  const map = await until(() => screen.UNSAFE_getByType(MapView));
  fireEvent(map.children[0], 'layout', { nativeEvent: { layout: SCREEN } });
  const properties = {
    center: [lng, lat],
    zoom,
    bounds: { sw: [lng - 0.002, lat - 0.003], ne: [lng + 0.002, lat + 0.003] },
  };
  await mapEvent('onCameraChanged', {
    properties,
    gestures: { isGestureActive: false },
  });
}

export function tapMap({ lat, lng }) {
  return mapEvent('onPress', {
    geometry: { type: 'Point', coordinates: [lng, lat] },
  });
}

function mapEvent(handler, payload) {
  const [map] = nativeViews('RNMBXMapView');
  return act(async () =>
    map.props[handler]({ nativeEvent: { payload: JSON.stringify(payload) } }),
  );
}

/** The properties of an asset's marker, as native code was given them. */
export function markerOf(code) {
  return nativeViews('RNMBXShapeSource')
    .flatMap(source => JSON.parse(source.props.shape).features)
    .map(feature => feature.properties)
    .find(properties => properties.code === code);
}
