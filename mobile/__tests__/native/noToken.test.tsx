import { screen } from '@testing-library/react-native/pure';
import { mapboxState } from './fakes/mapboxOffline';
import { launch, see, tap, type, until } from './phone';
import { appWithServer, signIn } from './withServer';

const server = appWithServer([]);

test('with no Mapbox token the server warns and the phone says why it has no map, while search, actions and Now work', async () => {
  await server.addAsset('V-1', { status: 'open' });
  expect(server.output).toContain('No Mapbox token');
  launch();
  await signIn('inspector');
  await see(/needs a Mapbox token. Ask system administration/);
  const { MapView } = require('@rnmapbox/maps');
  expect(screen.UNSAFE_queryAllByType(MapView).length).toBe(0);
  expect(mapboxState.accessToken).toBeNull();

  await type(/^Search by/, 'v-1');
  await tap(/V-1/);
  await until(() => screen.getByLabelText('Clear selection'));
  await tap(/V-1/);
  await tap('Close');
  await tap('Confirm');
  await see('Closed');
  await tap('Back');
  await tap(/^Now/);
  await see(/^Off normal/);
});
