import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import type { Connectivity } from './types';

// The library would poll a Google host. Only our own server's answers say whether it can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe(listener) {
    let known: NetInfoStateType | undefined;
    return NetInfo.addEventListener(({ type }) => {
      // The library also reports each change of signal strength.
      if (type !== known) {
        known = type;
        listener(type !== NetInfoStateType.none);
      }
    });
  },
};
