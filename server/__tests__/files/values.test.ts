import fc from 'fast-check';
import { guardFormulas, unguardFormulas } from '../../src/export/formulaGuard';
import { readDiameter } from '../../src/import/rows/diameter';
import { readStatus } from '../../src/import/rows/words';

describe('a status', () => {
  test.each([
    ['Opened', 'valve', 'open'],
    ['SHUT', 'valve', 'closed'],
    ['مغلق', 'valve', 'closed'],
    ['مَفْتُوحة', 'valve', 'open'],
    ['مغلقه', 'valve', 'closed'],
    ['On', 'well', 'running'],
    ['لا\u00a0يعمل', 'well', 'stopped'],
    ['', 'valve', 'unknown'],
    ['N/A', 'well', 'unknown'],
  ])('%j of a %s is %s', (text, type, status) => {
    expect(readStatus(text, type, 'status')).toBe(status);
  });

  test.each([
    ['half', 'valve'],
    ['running', 'valve'],
    ['open', 'well'],
    ['1', 'valve'],
  ])('%j of a %s is refused', (text, type) => {
    expect(() => readStatus(text, type, 'status')).toThrow(`"${text}"`);
  });

  test('may be yes or no in a column that is named for one', () => {
    expect(readStatus('true', 'valve', 'Closed')).toBe('closed');
    expect(readStatus('0', 'valve', 'Closed')).toBe('open');
  });
});

describe('a diameter', () => {
  test.each([
    ['DN50', 'mm', 50],
    ['dn 50', 'in', 50],
    ['Ø110', 'mm', 110],
    ['110 mm', 'in', 110],
    ['١١٠ مم', 'mm', 110],
    ['62,6', 'mm', 63],
    ['110.000', 'mm', 110],
    ['1.10E+02', 'mm', 110],
    ['4', 'in', 102],
    ['4"', 'mm', 102],
    ['4″', 'mm', 102],
    ['6 بوصة', 'mm', 152],
    ['3/4', 'in', 19],
    ['1 1/2 inch', 'mm', 38],
    ['1½"', 'mm', 38],
    ['0', 'mm', undefined],
    ['', 'mm', undefined],
  ])('%j, with %s assumed, is %s mm', (text, unit, millimetres) => {
    expect(readDiameter(text, unit)).toBe(millimetres);
  });

  test.each(['large', '-50', '0.11', '20000', '100/80', '100-150', '1,200'])(
    '%j is refused',
    text => {
      expect(() => readDiameter(text, 'mm')).toThrow(`"${text}"`);
    },
  );
});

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
