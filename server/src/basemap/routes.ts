import { basemapOfferSchema, basemapStyle } from '@waterops/domain';
import type { FastifyPluginAsync, FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiProblem } from '../problems';
import type { ServedBasemap } from './openBasemap';
import { PROTOBUF } from './tileArchive';

const KEEP_FOR_A_DAY = 'private, max-age=86400';

const config = { access: 'map' } as const;
const compress = { customTypes: /protobuf/ };
const tileNumber = z.coerce.number().int().min(0);

const tileParams = z
  .object({
    id: z.string(),
    z: tileNumber.max(24),
    x: tileNumber,
    y: tileNumber,
  })
  .refine(tile => Math.max(tile.x, tile.y) < 2 ** tile.z);

/** Nothing is a 204: a phone takes a missing file for a failure, and leaves labels undrawn. */
function sendFile(
  reply: FastifyReply,
  type: string,
  bytes: Uint8Array | undefined,
): FastifyReply {
  reply.header('cache-control', KEEP_FOR_A_DAY);
  return bytes?.length
    ? reply.type(type).send(Buffer.from(bytes))
    : reply.code(204).send();
}

export function basemapRoutes({
  offer,
  archive,
  readGlyphs,
}: ServedBasemap): FastifyPluginAsync {
  return async instance => {
    const app = instance.withTypeProvider<ZodTypeProvider>();
    app.addHook('onClose', async () => archive?.close?.());

    app.get(
      '/basemap',
      {
        config,
        schema: {
          summary: 'Learn which basemap to draw',
          response: { 200: basemapOfferSchema },
        },
      },
      async () => offer,
    );

    app.get(
      '/basemap/style.json',
      {
        config,
        schema: {
          summary: 'Get the basemap as one style, as offline packs need it',
          querystring: z.object({
            base: z
              .url({ protocol: /^https?$/ })
              .describe('The address at which the caller reaches this server.'),
          }),
        },
      },
      async ({ query }) =>
        basemapStyle(
          offer.tiles,
          { scheme: 'light', language: 'en' },
          query.base,
        ),
    );

    app.get(
      '/basemap/tiles/:id/:z/:x/:y',
      {
        config,
        compress,
        schema: { summary: 'Get a basemap tile', params: tileParams },
      },
      async ({ params }, reply) => {
        if (archive?.facts.id !== params.id) {
          throw new ApiProblem('not_found');
        }
        const { minZoom, maxZoom } = archive.facts;
        const tile =
          params.z >= minZoom && params.z <= maxZoom
            ? await archive.tile(params.z, params.x, params.y)
            : undefined;
        return sendFile(reply, archive.contentType, tile);
      },
    );

    app.get(
      '/basemap/glyphs/:fontStack/:range.pbf',
      {
        config,
        compress,
        schema: {
          summary: 'Get 256 glyphs of a font',
          params: z.object({ fontStack: z.string(), range: z.string() }),
        },
      },
      async ({ params }, reply) =>
        sendFile(
          reply,
          PROTOBUF,
          await readGlyphs(params.fontStack, params.range),
        ),
    );
  };
}
