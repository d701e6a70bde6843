export type PhotoSource = 'camera' | 'library';

export type PhotoProblem =
  'permission' | 'noCamera' | 'unreadable' | 'tooLarge' | 'tooMany' | 'storage';

/** Enough to read a nameplate, and about 300 kB. */
export const LONGEST_SIDE = 1280;

export interface Picked {
  /** In base64: shrunk, upright and without their metadata. None if the user gave up. */
  jpegs: string[];
  problem?: PhotoProblem;
}

export type PickPhotos = (source: PhotoSource, most: number) => Promise<Picked>;
