export { pickPhotos } from './pickPhotos';
export { usePhotoUriQuery, useUnsentPhotosQuery } from './queries';
export { dropPhoto, keepPhoto, submitWithPhotos } from './thunks';
export type { PhotoProblem, PhotoSource } from './types';
