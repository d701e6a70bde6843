import { awaitedPhotosSchema, idInput, isJpeg, limits } from '@waterops/domain';
import { z } from 'zod';
import type { Routes } from '../http/types';
import { ApiProblem } from '../problems';
import { awaitedPhotos, readPhoto, storePhoto } from './photos';

const JPEG = 'image/jpeg';

const params = z.object({ id: z.string() });
const jpegContent = z.string().meta({ contentMediaType: JPEG });

/** An id that is no UUID is as unknown as any other. */
function idOf({ id }: z.infer<typeof params>): string {
  return idInput.safeParse(id).data ?? '';
}

export const photoRoutes: Routes = async (app, { store }) => {
  // The bytes say what a body is, whatever its label.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );

  app.get(
    '/photos',
    {
      schema: {
        summary: 'List the photos that your items name and that have not come',
        response: { 200: awaitedPhotosSchema },
      },
    },
    async ({ caller }) => ({ ids: await awaitedPhotos(store, caller.user.id) }),
  );

  app.put(
    '/photos/:id',
    {
      bodyLimit: limits.photoBytes,
      config: { documented: { consumes: [JPEG], body: jpegContent } },
      schema: {
        summary: 'Upload a photo that one of your reports or updates names',
        params,
        response: { 204: z.null() },
      },
    },
    async (request, reply) => {
      const { body, caller } = request;
      if (!Buffer.isBuffer(body) || !isJpeg(body)) {
        throw new ApiProblem('unsupported_type', {
          message: 'A photo must be a JPEG.',
        });
      }
      if (
        !(await storePhoto(store, idOf(request.params), caller.user.id, body))
      ) {
        throw new ApiProblem('not_found', {
          message: 'No report or update of yours has this id in its photoIds.',
        });
      }
      return reply.code(204).send(null);
    },
  );

  app.get(
    '/photos/:id',
    {
      config: {
        documented: { produces: [JPEG], response: { 200: jpegContent } },
      },
      schema: { summary: 'Fetch a photo', params },
    },
    async (request, reply) => {
      const jpeg = await readPhoto(store, idOf(request.params));
      if (!jpeg) {
        throw new ApiProblem('not_found');
      }
      return reply.type(JPEG).send(jpeg);
    },
  );
};
