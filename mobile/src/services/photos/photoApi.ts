import { awaitedPhotosSchema, isJpeg } from '@waterops/domain';
import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';
import type { ServerApi } from '../api/serverApi';

/** As long as the server waits for a request: enough for 1 MB at 30 kbit/s. */
const TRANSFER_TIMEOUT_MS = 300_000;

const jpegSchema = z.instanceof(Uint8Array).refine(isJpeg);

export async function awaitedPhotoIds(
  api: ServerApi,
  signal: AbortSignal,
): Promise<string[]> {
  return (await api.send({ url: '/photos', signal }, awaitedPhotosSchema)).ids;
}

export function uploadPhoto(
  api: ServerApi,
  id: string,
  base64: string,
  signal: AbortSignal,
): Promise<void> {
  return api.send(
    {
      method: 'PUT',
      url: `/photos/${id}`,
      data: toByteArray(base64),
      headers: { 'Content-Type': 'image/jpeg' },
      timeout: TRANSFER_TIMEOUT_MS,
      signal,
    },
    null,
  );
}

/** An error comes as bytes too, and the transport must be able to read its code. */
function jpegOrProblem(body: ArrayBuffer): unknown {
  const bytes = new Uint8Array(body);
  try {
    return isJpeg(bytes) ? bytes : JSON.parse(String.fromCharCode(...bytes));
  } catch {
    return undefined;
  }
}

export async function downloadPhoto(
  api: ServerApi,
  id: string,
): Promise<string> {
  const bytes = await api.send(
    {
      url: `/photos/${id}`,
      responseType: 'arraybuffer',
      transformResponse: jpegOrProblem,
      timeout: TRANSFER_TIMEOUT_MS,
    },
    jpegSchema,
  );
  return fromByteArray(bytes);
}
