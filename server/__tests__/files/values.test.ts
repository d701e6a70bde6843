import { kindMeant } from '../../src/import/rows/kindWords';
import { readCloses, readStatus } from '../../src/import/rows/values';

describe('a status', () => {
  test.each([
    ['Opened', 'valve', 'open'],
    ['SHUT', 'valve', 'closed'],
    ['مغلق', 'valve', 'closed'],
    ['مَفْتُوحة', 'valve', 'open'],
    ['مغلقه', 'valve', 'closed'],
    ['On', 'well', 'running'],
    ['لا\u00a0يعمل', 'well', 'stopped'],
  ])('%j of a %s is %s', (text, type, status) => {
    expect(readStatus(text, type, 'status').status).toBe(status);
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
    expect(readStatus('true', 'valve', 'Closed').status).toBe('closed');
    expect(readStatus('0', 'valve', 'Closed').status).toBe('open');
  });
});

test.each([
  [
    'shutoff',
    'Gate, Sluice, Butterfly Valve, shutoff, Shut-off valve, GateValve, Resilient wedge gate, SHTFF-VALVE63-PN16, محبس بوابة, صمام فراشه, محبس العزل',
  ],
  [
    'air',
    'air, AIR RELEASE VALVE, Double orifice air valve, A.R.V., Air/Vacuum, محبس هواء, صمام الهواء, هواية, محبس تفريغ هواء',
  ],
  [
    'washout',
    'Wash out, washout, Blow-off, Scour Valve, Washout gate valve, W/O, محبس غسيل, محبس تفريغ',
  ],
  ['check', 'check, Non-return valve, NRV, Ball check, صمام عدم رجوع'],
  ['control', 'control, PRV, Pressure Reducing Valve, FCV, محبس تخفيض الضغط'],
  [
    undefined,
    'TCV, Valve, Hydrant gate, Air check, Gateway, Airport, Not a gate, 3, Unknown, GREENVALVEDN110 PN16',
  ],
])('the words for the kind %s', (kind, words) => {
  expect(words.split(', ').filter(word => kindMeant(word) !== kind)).toEqual(
    [],
  );
});

test.each([
  ['closes', 'CCW', 'anticlockwise'],
  ['Direction to close', 'Counter-clockwise', 'anticlockwise'],
  ['اتجاه الإغلاق', 'مع عقارب الساعة', 'clockwise'],
  ['Opens', 'Left', 'clockwise'],
  ['اتجاه الفتح', 'مع عقارب الساعة', 'anticlockwise'],
  ['CLOCKTOCLO', '0', 'anticlockwise'],
])('under %j, %j closes %s', (heading, text, direction) => {
  expect(readCloses(text, heading)).toBe(direction);
});
