import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { sendInBackground } from './src/app/store/sendInBackground';
import { runInBackground } from './src/services/device/background';

AppRegistry.registerComponent(name, () => App);
runInBackground(sendInBackground);
