import type { z } from 'zod';

/** The input as the rule reads it, or an error that tells an administrator what is expected. */
export function checked<T>(
  rule: z.ZodType<T>,
  input: unknown,
  expectation: string,
): T {
  const result = rule.safeParse(input);
  if (!result.success) {
    throw new Error(expectation);
  }
  return result.data;
}
