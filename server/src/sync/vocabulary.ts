import {
  OLDEST_PROTOCOL,
  ownVocabulary,
  PROTOCOL,
  PROTOCOL_HEADER,
} from '@waterops/domain';
import type { SpokenVocabulary } from '@waterops/domain';
import type { onRequestHookHandler } from 'fastify';
import { digest } from '../digest';
import { ApiProblem } from '../problems';

const ID_LENGTH = 12;

export const spokenVocabulary: SpokenVocabulary = {
  id: digest(JSON.stringify(ownVocabulary())).slice(0, ID_LENGTH),
  ...ownVocabulary(),
};

/** A caller that names no protocol is served. */
export const refuseOtherProtocols: onRequestHookHandler = (
  request,
  _reply,
  done,
) => {
  const protocol = Number(request.headers[PROTOCOL_HEADER]);
  if (protocol < OLDEST_PROTOCOL) {
    done(new ApiProblem('upgrade_app'));
  } else {
    done(protocol > PROTOCOL ? new ApiProblem('upgrade_server') : undefined);
  }
};
