import { act, render, screen } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';
import { FindIt } from '../../src/features/finder';
import { clipboard } from './fakes/clipboard';
import { location } from './fakes/location';
import { failOnWarnings, see, tap, until } from './phone';

failOnWarnings();
jest.setTimeout(60_000);

const valve = {
  code: 'V-7',
  name: 'محبس السوق',
  locationNote: 'Under the kiosk',
  lat: 31.95,
  lng: 35.91,
};

/** So many metres south of the valve. */
const south = (metres, more) => ({
  latitude: valve.lat - metres / 110_886,
  longitude: valve.lng,
  accuracy: 4,
  ...more,
});

async function open(answer, coords) {
  Object.assign(location, { permission: 'unasked', prompts: 0 });
  Object.assign(location, { answer, coords });
  render(<FindIt asset={valve} />);
  await tap('Find it');
}

test('it follows each step, turns with the walker, and stops the GPS when closed', async () => {
  await open('granted', south(60));
  await see('60 m');
  await see('North');
  await see('Under the kiosk');

  act(() => location.moveTo(south(55, { heading: 90, speed: 1.2 })));
  await see('55 m');
  expect(
    screen.getByTestId('finder-arrow', { includeHiddenElements: true }),
  ).toHaveStyle({ transform: [{ rotate: '-90deg' }] });

  act(() => location.moveTo(south(1.5, { heading: -1, speed: -1 })));
  await see('Within 6 m');
  screen.unmount();
  expect(location.watch).toBeNull();
});

test('a user who allows only an approximate position gets one, named as such', async () => {
  await open('approximate', south(5_321, { accuracy: 2_000 }));
  await see('About 5 km');
  await see(/^Your position is approximate/);

  act(() => location.moveTo(south(900, { accuracy: 2_000 })));
  await see('Direction unknown');
});

test('with location refused, the place still goes to the maps app, the clipboard and the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  Linking.openURL.mockRejectedValue(new Error('No app'));
  await open('denied', south(60));
  await see(/^Location is off/);
  expect(location.prompts).toBe(1);

  await tap('Directions');
  await see(/^This device has no maps app/);
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'maps://?daddr=31.950000,35.910000',
      android: 'geo:31.950000,35.910000?q=31.950000,35.910000(V-7)',
    }),
  );
  await tap('Copy');
  await see('Copied');
  expect(clipboard.text).toBe('31.950000, 35.910000');
  await tap('Share');
  await until(() =>
    expect(share).toHaveBeenCalledWith({
      message: 'V-7\nمحبس السوق\nUnder the kiosk\n31.950000, 35.910000',
    }),
  );

  location.permission = 'granted';
  await tap('Retry');
  await see('60 m');
});
