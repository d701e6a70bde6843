import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { ImagePicker } from './fakes/camera';
import { RNCClipboard } from './fakes/clipboard';
import { ReactNativeFs } from './fakes/files';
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

Object.assign(NativeModules, {
  ...mapboxModules,
  ImagePicker,
  NativeRNFBTurboApp,
  NativeRNFBTurboCrashlytics,
  Networking,
  PermissionsAndroid,
  ReactNativeFs,
  RNAsyncStorage,
  RNCClipboard,
  RNCGeolocation,
  RNCNetInfo,
  RNDeviceInfo,
  RNKeychainManager,
  SQLite,
  WebSocketModule,
});
