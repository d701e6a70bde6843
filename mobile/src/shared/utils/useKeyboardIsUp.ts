import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** A phone's keyboard takes nearly half its screen, so bars and spare buttons give way to it. */
export function useKeyboardIsUp(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}
