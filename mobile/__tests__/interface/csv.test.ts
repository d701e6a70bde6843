import { unguardFormulas } from '@waterops/domain';
import fc from 'fast-check';
import { parse } from 'papaparse';
import { csvHeading, csvRows } from '../../src/features/desk/csv';

const columns = [
  { title: 'الموضوع', text: row => row.title },
  { title: 'Latitude', text: row => row.lat },
];

test('a file is marked as UTF-8 for Excel, and its numbers stay numbers', () => {
  const batches = [
    [{ title: '=1+1', lat: -1.08 }],
    [],
    [{ title: 'تسرب, "كبير"' }],
  ];
  expect(
    csvHeading(columns) + batches.map(rows => csvRows(columns, rows)).join(''),
  ).toBe('\ufeffالموضوع,Latitude\r\n\'=1+1,-1.08\r\n"تسرب, ""كبير""",\r\n');
});

test('whatever users type comes back whole, and starts no formula', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'=+-@\t\r\n;,"\' aم') });
  for (const title of fc.sample(typed, { numRuns: 500, seed: 1 })) {
    const text = csvRows(columns, [{ title, lat: 1 }]);
    const [[cell]] = parse(text, { delimiter: ',', newline: '\r\n' }).data;
    expect(unguardFormulas(cell)).toBe(title);
    expect(cell).not.toMatch(/(^|[;\n])[=+\-@\t]/);
  }
});
