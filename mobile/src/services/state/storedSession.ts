import type { User } from '@waterops/domain';
import { metaEntry } from '../database/meta';
import type { Ending } from './sessionSlice';

export const storedSession = metaEntry<{ user: User; ending: Ending | null }>(
  'session',
);
