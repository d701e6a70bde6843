import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { onBack } from './onBack';

/** Back closes what is open on top of a screen, and so does leaving that screen. */
export function useBackToClose(isOpen: boolean, onClose: () => void): void {
  const screen = useContext(NavigationContext);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const stops = [
      onBack(() => close()),
      screen?.addListener('blur', () => close()),
    ];
    return () => stops.forEach(stop => stop?.());
  }, [isOpen, screen]);
}
