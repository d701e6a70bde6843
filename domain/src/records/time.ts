import { z } from 'zod';

/** Always in the form of Date.toISOString(), so that times compare as text. */
export const time = z.string().meta({ format: 'date-time' });
