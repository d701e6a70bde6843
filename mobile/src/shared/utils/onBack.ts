import { BackHandler } from 'react-native';

/** Gives Android's Back to the latest caller, until the returned function is called. */
export function onBack(close: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    close();
    return true;
  });
  return () => subscription.remove();
}
