// The browser's map handles its own gestures, so the library stays out of the download.
export { View as GestureRoot } from 'react-native';
