import { emitterMethods, strict } from './nativeModule';
import {
  addCustomHeader,
  setAccessToken,
  setTelemetryEnabled,
} from './mapboxOffline';

const unused = [
  'RNMBXChangeLineOffsetsShapeAnimatorModule',
  'RNMBXImageModule',
  'RNMBXLogging',
  'RNMBXMovePointShapeAnimatorModule',
  'RNMBXOfflineModule',
  'RNMBXOfflineModuleLegacy',
  'RNMBXPointAnnotationModule',
  'RNMBXShapeSourceModule',
  'RNMBXTileStoreModule',
  'RNMBXViewportModule',
];

/** Every stop that the camera was sent to. */
export const cameraStops = [];

/** What the real JavaScript of @rnmapbox/maps needs of native code to draw a map. */
export const mapboxModules = {
  ...Object.fromEntries(unused.map(name => [name, { ...emitterMethods }])),
  // The library reads all of this module's members as it loads, so it cannot be strict.
  RNMBXModule: {
    StyleURL: { Street: 'mapbox://styles/mapbox/streets-v11' },
    StyleSource: { DefaultSourceID: 'composite' },
    EventTypes: {
      CameraChanged: 'camerachanged',
      MapIdle: 'mapidle',
      DidFinishLoadingStyle: 'didfinishloadingstyle',
    },
    CameraModes: { Flight: 1, Ease: 2, Linear: 3, None: 4, Move: 5 },
    OfflineCallbackName: {},
    setAccessToken,
    setTelemetryEnabled,
    addCustomHeaderWithOptions: addCustomHeader,
  },
  RNMBXLocationModule: {
    ...emitterMethods,
    stop() {},
    onLocationUpdate: () => ({ remove() {} }),
  },
  RNMBXMapViewModule: strict('RNMBXMapViewModule', {
    async setHandledMapChangedEvents() {},
  }),
  RNMBXCameraModule: strict('RNMBXCameraModule', {
    async updateCameraStop(_view, stop) {
      cameraStops.push(stop);
    },
  }),
};
