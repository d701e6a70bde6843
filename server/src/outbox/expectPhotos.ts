import type { Writer } from '../store/types';

/** The first to name a photo is the only one who may upload it. */
export function expectPhotos(
  writer: Writer,
  records: readonly Record<string, unknown>[],
): Promise<void> {
  const named = records.flatMap(({ photoIds, authorId, createdBy }) =>
    (Array.isArray(photoIds) ? photoIds : []).map(id => ({
      id,
      authorId: String(authorId ?? createdBy),
      jpeg: null,
    })),
  );
  const firstOfEach = new Map(named.reverse().map(photo => [photo.id, photo]));
  // Setting a known id to itself leaves its row as it is.
  return writer.insertRows('photos', [...firstOfEach.values()], ['id']);
}
