import { parseDiameter, parseTurns } from '../src';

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
    ['1 000', 'mm', 1000],
    ['١٬٢٠٠', 'mm', 1200],
    ['1,200.0', 'mm', 1200],
    ['1.200,0', 'mm', 1200],
    ['1,500', 'in', 38],
    ['0', 'mm', null],
    ['', 'mm', null],
  ])('%j, with %s assumed, is %s mm', (text, unit, millimetres) => {
    expect(parseDiameter(text, unit)).toEqual({ value: millimetres });
  });

  test.each(['large', '-50', '0.11', '20000', '100/80', '100-150'])(
    '%j is refused',
    text => {
      expect(parseDiameter(text)).toEqual({ problem: 'invalid' });
    },
  );

  test.each(['1,000', '1.000', 'DN1,000', '١,٠٠٠ مم'])(
    '%j is ambiguous',
    text => {
      expect(parseDiameter(text)).toEqual({
        problem: 'ambiguous',
        candidates: [1000, 1],
      });
    },
  );
});

test.each([
  ['19', { value: 19 }],
  ['١٩٫٥ لفة', { value: 19.5 }],
  ['19½', { value: 19.5 }],
  ['1/4 turn', { value: 0.25 }],
  ['1.125', { value: 1.125 }],
  ['19,500', { value: 19.5 }],
  [' ', { value: null }],
  ['1,500', { problem: 'ambiguous', candidates: [1500, 1.5] }],
  ['many', { problem: 'invalid' }],
  ['1/0', { problem: 'invalid' }],
])('turns typed as %j give %j', (text, quantity) => {
  expect(parseTurns(text)).toEqual(quantity);
});
