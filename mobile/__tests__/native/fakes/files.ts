import { strict } from './nativeModule';

export const ReactNativeFs = strict('ReactNativeFs', {});
