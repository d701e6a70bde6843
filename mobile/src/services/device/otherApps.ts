import Clipboard from '@react-native-clipboard/clipboard';
import { Platform, Share } from 'react-native';
import type { OtherApps } from './types';

export const otherApps: OtherApps = {
  hasAppleMaps: Platform.OS === 'ios',
  copy: async text => Clipboard.setString(text),
  share: message => Share.share({ message }),
};
