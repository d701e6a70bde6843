import { limits } from '@waterops/domain';
import { useState } from 'react';
import { dropPhoto, keepPhoto, pickPhotos } from '../../../services/photos';
import type { PhotoProblem, PhotoSource } from '../../../services/photos';
import { useAppDispatch } from '../../../services/state';

export interface PhotoInput {
  ids: string[];
  /** A form must not be saved meanwhile, or it would go without them. */
  isAdding: boolean;
  problem: PhotoProblem | undefined;
  add(source: PhotoSource): void;
  remove(id: string): void;
  reset(ids?: string[] | null): void;
}

/** The photos of one form. Each is on disk before it is listed. */
export function usePhotoInput(initialIds?: string[] | null): PhotoInput {
  const dispatch = useAppDispatch();
  const [ids, setIds] = useState(initialIds ?? []);
  const [isAdding, setAdding] = useState(false);
  const [problem, setProblem] = useState<PhotoProblem>();

  return {
    ids,
    isAdding,
    problem,
    add: async source => {
      setAdding(true);
      const picked = await pickPhotos(
        source,
        limits.photosPerItem - ids.length,
      );
      setProblem(picked.problem);
      for (const jpeg of picked.jpegs) {
        const kept = await dispatch(keepPhoto(jpeg));
        if ('id' in kept) {
          setIds(listed => [...listed, kept.id]);
        } else {
          setProblem(kept.problem);
        }
      }
      setAdding(false);
    },
    remove: id => {
      setIds(listed => listed.filter(other => other !== id));
      setProblem(undefined);
      dispatch(dropPhoto(id));
    },
    reset: next => {
      setIds(next ?? []);
      setProblem(undefined);
    },
  };
}
