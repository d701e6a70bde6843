import { act, render, screen } from '@testing-library/react-native';
import {
  collectionOf,
  MapCanvas,
  markerFeature,
  networkLayers,
} from '../../src/services/map';
import { markerImages } from '../../src/services/map/markerImages';
import { lightTheme } from '../../src/theme';
import { cameraStops } from './fakes/mapbox';
import { markerOf, showMap, tapMap, until } from './phone';

const CENTRE = { lat: 31.95, lng: 35.91 };
const layers = networkLayers(lightTheme, {
  blankColour: '#eeeeee',
  labelFont: ['Sans'],
});

function canvasProps(fields = {}) {
  return {
    basemapStyle: { version: 8, sources: {}, layers: [] },
    layers,
    shapes: Object.fromEntries(
      layers.map(({ source }) => [source, collectionOf([])]),
    ),
    focus: { centre: CENTRE, zoom: 16 },
    label: 'Map',
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onZoomGesture: jest.fn(),
    onPan: jest.fn(),
    onSettle: jest.fn(),
    ...fields,
  };
}

async function shown(props) {
  render(<MapCanvas {...props} />);
  await showMap(CENTRE);
  return changes => screen.rerender(<MapCanvas {...props} {...changes} />);
}

test('every layer reaches native code in order, after its source and with bundled images', async () => {
  const complaints = [
    jest.spyOn(console, 'warn'),
    jest.spyOn(console, 'error'),
  ];
  await shown(canvasProps());

  const views = screen.UNSAFE_root.findAll(
    ({ type }) =>
      typeof type === 'string' && /^RNMBX\w+(Layer|Source)$/.test(type),
  );
  const ids = views.map(({ props }) => props.id);
  const drawn = views.filter(({ type }) => type.endsWith('Layer'));
  expect(
    drawn.map(({ props }) => [
      props.id,
      props.sourceID,
      Object.keys(props.reactStyle).length,
    ]),
  ).toEqual(
    layers.map(({ id, source, paint, layout }) => [
      id,
      source,
      Object.keys({ ...paint, ...layout }).length,
    ]),
  );
  expect(ids.slice(0, -drawn.length)).toEqual(
    expect.arrayContaining(layers.map(({ source }) => source)),
  );
  expect(
    Object.keys(screen.UNSAFE_getByType('RNMBXImages').props.images),
  ).toEqual(Object.keys(markerImages));
  complaints.forEach(spy => expect(spy).not.toHaveBeenCalled());
});

test('a changed marker does not serialise the lines again', async () => {
  const props = canvasProps();
  const serialised = jest.fn(() => collectionOf([]));
  props.shapes.lines.toJSON = serialised;
  const update = await shown(props);
  expect(serialised).toHaveBeenCalledTimes(1);

  const marker = {
    ...CENTRE,
    code: 'V-1',
    type: 'valve',
    status: 'closed',
    unsent: 'pending',
  };
  update({
    shapes: { ...props.shapes, assets: collectionOf([markerFeature(marker)]) },
  });
  expect(markerOf('V-1')).toMatchObject({
    image: 'valve-closed',
    unsent: 'pending',
  });
  expect(serialised).toHaveBeenCalledTimes(1);
});

test('it reports taps and the view, without waiting for tiles', async () => {
  const props = canvasProps();
  await shown(props);
  await tapMap(CENTRE);
  expect(props.onPress).toHaveBeenCalledWith(CENTRE);
  await until(() =>
    expect(props.onSettle).toHaveBeenCalledWith({
      centre: CENTRE,
      zoom: 16,
      bbox: [35.908, 31.947, 35.912, 31.953].map(edge =>
        expect.closeTo(edge, 6),
      ),
    }),
  );
});

test('a change of zoom is reported, and a drag is not', async () => {
  const props = canvasProps();
  await shown(props);
  await showMap({ ...CENTRE, lat: 31.96 });
  expect(props.onZoomGesture).not.toHaveBeenCalled();
  await showMap(CENTRE, 17);
  expect(props.onZoomGesture).toHaveBeenCalledTimes(1);
});

test("Mapbox's logo and attribution stay, on the server's own tiles too", async () => {
  await shown(canvasProps());
  expect(screen.UNSAFE_getByType('RNMBXMapView').props).toMatchObject({
    logoEnabled: true,
    attributionEnabled: true,
  });
});

test('the camera moves only for a new focus, and sheds the padding of a fit', async () => {
  const update = await shown(canvasProps());
  cameraStops.length = 0;
  await act(async () => update({ label: 'Renamed' }));
  await act(async () => update({ focus: { bounds: [35, 31, 36, 32] } }));
  await act(async () => update({ focus: { centre: CENTRE, zoom: 17 } }));

  const [fit, move] = cameraStops;
  expect(cameraStops).toHaveLength(2);
  expect(
    JSON.parse(fit.bounds).features.map(({ geometry }) => geometry.coordinates),
  ).toEqual([
    [36, 32],
    [35, 31],
  ]);
  expect(fit.paddingTop).toBeGreaterThan(0);
  expect(move).toMatchObject({ zoom: 17, paddingTop: 0 });
});

test('a focus that arrives before layout is where the map opens', async () => {
  const props = canvasProps();
  render(<MapCanvas {...props} />);
  screen.rerender(<MapCanvas {...props} focus={{ centre: CENTRE, zoom: 9 }} />);
  await showMap(CENTRE);
  expect(screen.UNSAFE_getByType('RNMBXCamera').props.defaultStop.zoom).toBe(9);
});

test.each([true, false])(
  'a hosted style is given up unless it loads (loads: %s)',
  loads => {
    jest.useFakeTimers();
    const props = canvasProps({
      basemapStyle: 'mapbox://styles/a/b',
      onStyleStall: jest.fn(),
    });
    render(<MapCanvas {...props} />);
    if (loads) {
      screen
        .UNSAFE_getByProps({ projection: 'mercator' })
        .props.onDidFinishLoadingStyle();
    }
    jest.advanceTimersByTime(10_000);
    jest.useRealTimers();
    expect(props.onStyleStall).toHaveBeenCalledTimes(loads ? 0 : 1);
  },
);
