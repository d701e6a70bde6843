import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { CameraOptions, ErrorCode } from 'react-native-image-picker';
import { LONGEST_SIDE } from './types';
import type { PhotoProblem, PickPhotos } from './types';

// A quality below 1 makes the picker encode even a small picture afresh, which drops
// its metadata. Our patch makes the result upright and a JPEG.
const options: CameraOptions = {
  mediaType: 'photo',
  maxWidth: LONGEST_SIDE,
  maxHeight: LONGEST_SIDE,
  quality: 0.7,
  includeBase64: true,
};

const problems: Record<ErrorCode, PhotoProblem> = {
  camera_unavailable: 'noCamera',
  permission: 'permission',
  others: 'unreadable',
};

export const pickPhotos: PickPhotos = async (source, most) => {
  const { assets = [], errorCode } = await (source === 'camera'
    ? launchCamera(options)
    : launchImageLibrary({ ...options, selectionLimit: most }));
  // Before Android 13 the library's limit on a selection may not hold.
  const excess = assets.length > most ? 'tooMany' : undefined;
  return {
    jpegs: assets.slice(0, most).map(asset => asset.base64 ?? ''),
    problem: errorCode ? problems[errorCode] : excess,
  };
};
