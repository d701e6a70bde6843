import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Clock } from '../clock';
import type { Store } from '../store/types';

export type Routes = FastifyPluginAsyncZod<{ store: Store; clock: Clock }>;
