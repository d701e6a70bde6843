import { describeInvalid } from '../../src/import/report';
import { causes, counts, emptyCity, pick } from './support/city';

let city;
beforeEach(async () => {
  city = await emptyCity();
});

/** Each row gets a code and a place before these cells. */
const load = ([header, ...rows], options) =>
  city.import(
    'a.csv',
    [
      `code;lat;lng;${header}`,
      ...rows.map((row, at) => `V-${at + 1};1;2;${row}`),
    ].join('\n'),
    options,
  );
const read = async (...fields) => pick(await city.assets(), ...fields);

test('a valve gets its fields by their usual headings, and keeps the other columns', async () => {
  await load(
    [
      'Valve Type;Size;No. of turns;Close direction;Normal Position;Location note;Material;Laid;Laid;Phone;Empty',
      "Gate;DN150;19;ACW;Closed;2 m from the pharmacy's door;حديد;007;1998;555;<Null>",
    ],
    { omit: ['phone'] },
  );
  const [valve] = await city.assets();
  expect(valve).toMatchObject({
    kind: 'shutoff',
    kindLabel: 'Gate',
    diameterMm: 150,
    turns: 19,
    closes: 'anticlockwise',
    normalStatus: 'closed',
    status: 'unknown',
    locationNote: "2 m from the pharmacy's door",
  });
  expect(valve.attributes).toEqual({
    Material: 'حديد',
    Laid: '007',
    'Laid (12)': '1998',
  });
});

test('columns past the limits are cut, and the import says so', async () => {
  const many = cell => Array.from({ length: 12 }, (_, n) => cell + n).join(';');
  const summary = await load([many('remark'), many('\\😀'.repeat(1_000))]);
  expect(counts(summary)).toEqual({ added: 1 });
  expect(summary.notes).toContainEqual(expect.stringMatching(/cut.*row 2/));
});

describe('the kind', () => {
  test.each(['kind', 'type', 'النوع', 'VALVETYPE', 'FITTING'])(
    'is found under %s',
    async heading => {
      await load([`model;${heading}`, 'A;Sluice', 'B;محبس هواء', 'C;']);
      expect(await read('kind', 'kindLabel')).toEqual([
        ['shutoff', 'Sluice'],
        ['air', 'محبس هواء'],
        ['shutoff', null],
      ]);
    },
  );

  test('is not taken from a column that only happens to hold such words', async () => {
    await load([
      'owner;order;action',
      'Other;WO 12;check',
      'Other;WO 13;',
      'Other;WO 14;',
    ]);
    expect(await read('kind')).toEqual(Array(3).fill(['shutoff']));
  });

  test('is asked for where only some of its words are known', async () => {
    const summary = await load(['fitting', 'X7', 'X7', 'X7', 'Air Valve']);
    expect(counts(summary)).toEqual({ added: 1, invalid: 3 });
  });

  test('follows what a gate valve is used for', async () => {
    await load(['valve_type;function', 'Gate;Washout', 'Gate;Main line']);
    expect(await read('kind')).toEqual([['washout'], ['shutoff']]);
  });

  test('is asked for where its use only hints at another kind', async () => {
    const file = [
      'valve_type;function',
      'Gate;Wash out to river',
      'Gate;Vidange',
      'Gate;Other',
    ];
    expect(causes(await load(file))).toEqual([
      expect.stringMatching(/^2: .*Wash out to river/),
    ]);
    const value = ['wash out to river', 'vidange'].map(text => [
      'kind',
      text,
      'washout',
    ]);
    await load(file, { value });
    expect(await read('kind')).toEqual([['washout'], ['washout'], ['shutoff']]);
  });

  test('is asked for, with counts, where the word is unknown', async () => {
    const file = ['type', 'X7', 'Unknown', 'X7', 'Gate'];
    const { invalid } = await load(file);
    expect(describeInvalid(invalid, {}).slice(-2)).toEqual([
      expect.stringContaining('"X7": 2 rows. Give --value "kind:X7=VALUE"'),
      expect.stringContaining('"Unknown": 1 row.'),
    ]);
    expect(await city.assets()).toEqual([]);
    await load(file, {
      value: [
        ['kind', 'x7', 'air'],
        ['kind', 'gate', 'washout'],
      ],
      skipInvalid: true,
    });
    expect(await read('kind', 'kindLabel')).toEqual([
      ['air', 'X7'],
      ['air', 'X7'],
      ['washout', 'Gate'],
    ]);
  });

  test('of a well is one of its attributes', async () => {
    await load(['kind;type', 'Artesian;Borehole'], { as: 'well' });
    expect(await read('kind', 'attributes')).toEqual([
      [null, { kind: 'Artesian', type: 'Borehole' }],
    ]);
  });
});

test.each([
  ['normal_status', 'closed', {}, 'unknown', 'closed'],
  ['NORMAL_STA;STATUS', 'NO;closed', {}, 'closed', 'open'],
  ['STATUS_NOR;CURRENT_ST', 'NC;open', {}, 'open', 'closed'],
  ['NORMALLYOP;CURROPEN', 'NO;1', {}, 'open', 'closed'],
  ['Normally closed', 'Yes', {}, 'unknown', 'closed'],
  ['الحالة الطبيعية;الحالة', 'مغلق;مفتوح', {}, 'open', 'closed'],
  ['status', 'closed', {}, 'closed', null],
  ['status', 'Normally Closed', {}, 'unknown', 'closed'],
  ['status', 'closed', { normal: 'status' }, 'unknown', 'closed'],
  ['normal', 'closed', { status: 'normal' }, 'closed', null],
])(
  '%s of %s, mapped %j, stands %s and normally %s',
  async (header, row, map, ...expected) => {
    await load([header, row], { map });
    expect(await read('status', 'normalStatus')).toEqual([expected]);
  },
);

test('a heading in inches is still that when a shapefile has cut it', async () => {
  await load(['DIAMETER_I', '6']);
  expect(await read('diameterMm')).toEqual([[152]]);
});

test('a diameter that reads two ways is asked about', async () => {
  const file = ['diameter', '1,000'];
  expect(causes(await load(file))).toEqual([
    expect.stringContaining('could be 1000 or 1'),
  ]);
  await load(file, { value: [['diameter', '1,000', '1000']] });
  expect(await read('diameterMm')).toEqual([[1000]]);
});

test.each(['Diameter (cm)', 'DIA_CM', 'القطر (سم)'])(
  'sizes under %s are centimetres',
  async heading => {
    await load([heading, '15', '7,5', 'DN80'], { map: { diameter: heading } });
    expect(await read('diameterMm')).toEqual([[150], [75], [80]]);
  },
);
