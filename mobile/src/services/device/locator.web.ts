import { readPosition, watchPosition } from './position';
import type { Locator } from './types';

export const locator: Locator = {
  async isDenied() {
    const { state } = await navigator.permissions.query({
      name: 'geolocation',
    });
    return state === 'denied';
  },
  locate: () => readPosition(),
  follow: watchPosition,
};
