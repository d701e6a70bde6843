import {
  denseAnswerSchema,
  denseTablesOf,
  encodingSchema,
  idInput,
  itemSchema,
  limits,
  outboxAnswerSchema,
  seenSchema,
  textInput,
} from '@waterops/domain';
import { z } from 'zod';
import { isoTime } from '../clock';
import type { Routes } from '../http/types';
import { ApiProblem } from '../problems';
import { hasLost, latestCheckpoint } from '../store/checkpoints';
import { readCounter } from '../store/counter';
import { watchClock } from './clockWatch';
import { createCommitQueue } from './commitQueue';
import type { Answer } from './commitQueue';
import { pastVerdicts } from './pastVerdicts';

const BYTES_FOR_EACH_ID = 64;

const envelopeSchema = z.object({
  deviceId: textInput(1, 128).nullish(),
  seen: seenSchema,
  items: z.array(z.unknown()),
});

const documentedBody = envelopeSchema.extend({
  items: z.array(itemSchema).max(limits.batchItems),
});

const querystring = z.object({ encoding: encodingSchema });
const answerSchema = z.union([outboxAnswerSchema, denseAnswerSchema]);
const response = { 200: answerSchema };

export const outboxRoutes: Routes = async (app, { store, clock }) => {
  const clockWatch = watchClock(store, clock, app.log);
  app.addHook('onClose', clockWatch.stop);
  const submit = createCommitQueue(store, clock, {
    onFailure: err => app.log.error({ err }, 'item not stored'),
    onCommit: clockWatch.report,
  });

  function encoded(
    { changed, ...rest }: Answer,
    { encoding }: z.infer<typeof querystring>,
  ): z.infer<typeof answerSchema> {
    const verdicts = { ...rest, serverTime: isoTime(clock()) };
    return encoding === 'dense'
      ? { ...verdicts, changed: denseTablesOf(changed) }
      : { ...verdicts, changed };
  }

  app.post(
    '/outbox',
    {
      bodyLimit: limits.batchBytes,
      // Only the envelope can fail the request. A bad item gets a verdict of its own.
      config: { documented: { body: documentedBody } },
      schema: {
        summary: 'Submit what a user did, in the order they did it',
        querystring,
        body: envelopeSchema,
        response,
      },
    },
    async ({ body, query, caller: { signInId } }) => {
      if (body.items.length > limits.batchItems) {
        throw new ApiProblem('too_large');
      }
      return encoded(await submit({ ...body, signInId }), query);
    },
  );

  app.post(
    '/verdicts',
    {
      bodyLimit: limits.batchItems * BYTES_FOR_EACH_ID,
      schema: {
        summary: "Ask which of one's own items have been judged, and how",
        querystring,
        body: z.object({
          ids: z.array(idInput).max(limits.batchItems),
          seen: seenSchema,
        }),
        response,
      },
    },
    ({ body, query, caller }) =>
      store.read(async reader => {
        if (await hasLost(reader, body.seen)) {
          throw new ApiProblem('history_lost');
        }
        const checkpoint = latestCheckpoint(await readCounter(reader));
        const found = await pastVerdicts(reader, caller.user.id, body.ids);
        return encoded({ ...found, checkpoint }, query);
      }),
  );
};
