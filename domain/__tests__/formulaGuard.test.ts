import fc from 'fast-check';
import { guardFormulas, unguardFormulas } from '../src';

test('guarded text starts no formula in any cell, and reads back as it was', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@\'";\t\r\na＝') });
  fc.assert(
    fc.property(text, original => {
      const guarded = guardFormulas(original);
      expect(guarded).not.toMatch(/(^|[;\r\n])"*[=+\-@\t＝]/);
      expect(unguardFormulas(guarded)).toBe(original);
    }),
    { seed: 7, numRuns: 500 },
  );
});
