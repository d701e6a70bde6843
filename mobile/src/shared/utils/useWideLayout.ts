import { useWindowDimensions } from 'react-native';
import { sizes } from '../../theme';

export function useWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideFrom;
}
