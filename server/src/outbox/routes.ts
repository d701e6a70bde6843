import {
  denseAnswerSchema,
  denseTablesOf,
  encodingSchema,
  itemSchema,
  limits,
  outboxAnswerSchema,
  textInput,
} from '@waterops/domain';
import { z } from 'zod';
import { isoTime } from '../clock';
import type { Routes } from '../http/types';
import { ApiProblem } from '../problems';
import { createCommitQueue } from './commitQueue';

const envelopeSchema = z.object({
  deviceId: textInput(1, 128).nullish(),
  items: z.array(z.unknown()),
});

const documentedBody = envelopeSchema.extend({
  items: z.array(itemSchema).max(limits.batchItems),
});

export const outboxRoutes: Routes = async (app, { store, clock }) => {
  const submit = createCommitQueue(store, clock, err =>
    app.log.error({ err }, 'item not stored'),
  );

  app.post(
    '/outbox',
    {
      bodyLimit: limits.batchBytes,
      // Only the envelope can fail the request. A bad item gets a verdict of its own.
      config: { documented: { body: documentedBody } },
      schema: {
        summary: 'Submit what a user did, in the order they did it',
        querystring: z.object({ encoding: encodingSchema }),
        body: envelopeSchema,
        response: { 200: z.union([outboxAnswerSchema, denseAnswerSchema]) },
      },
    },
    async ({ body, query, caller }) => {
      if (body.items.length > limits.batchItems) {
        throw new ApiProblem('too_large');
      }
      const { results, changed } = await submit({
        ...body,
        signInId: caller.signInId,
      });
      const verdicts = { results, serverTime: isoTime(clock()) };
      return query.encoding === 'dense'
        ? { ...verdicts, changed: denseTablesOf(changed) }
        : { ...verdicts, changed };
    },
  );
};
