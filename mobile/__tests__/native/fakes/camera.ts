import { strict } from './nativeModule';

export const ImagePicker = strict('ImagePicker', {});
