import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { RNBackgroundFetch } from './fakes/background';
import { ImagePicker } from './fakes/camera';
import { RNCClipboard } from './fakes/clipboard';
import {
  NativeRNFBTurboApp,
  NativeRNFBTurboCrashlytics,
} from './fakes/firebase';
import { PermissionsAndroid, RNCGeolocation } from './fakes/location';
import { mapboxModules } from './fakes/mapbox';
import { Networking, RNCNetInfo, WebSocketModule } from './fakes/network';
import { SQLite } from './fakes/sqlite';
import {
  RNAsyncStorage,
  RNDeviceInfo,
  RNKeychainManager,
} from './fakes/storage';

// React records a stack for every element, and Jest lets each run to 100 frames.
Error.stackTraceLimit = 10;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

Object.assign(NativeModules, {
  ...mapboxModules,
  ImagePicker,
  NativeRNFBTurboApp,
  NativeRNFBTurboCrashlytics,
  Networking,
  PermissionsAndroid,
  RNAsyncStorage,
  RNBackgroundFetch,
  RNCClipboard,
  RNCGeolocation,
  RNCNetInfo,
  RNDeviceInfo,
  RNKeychainManager,
  SQLite,
  WebSocketModule,
});
