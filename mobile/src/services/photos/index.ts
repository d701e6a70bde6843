export { pickPhotos } from './pickPhotos';
export { usePhotoUriQuery, useUnsentPhotosQuery } from './queries';
export { submitWithPhotos } from './submit';
export { dropPhoto, keepPhoto } from './thunks';
export type { PhotoProblem, PhotoSource } from './types';
