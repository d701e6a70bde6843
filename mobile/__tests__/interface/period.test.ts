import { periodSchema } from '../../src/features/history/filter';

const schema = periodSchema({ badDay: 'bad day', backwards: 'backwards' });
const problemsOf = typed =>
  schema
    .safeParse(typed)
    .error?.issues.map(({ path, message }) => `${path}: ${message}`);

test.each(['2025-03-09', '2025/3/9', ' ٢٠٢٥-٠٣-٠٩ '])(
  '%s covers that whole day where the user is',
  day => {
    expect(schema.parse({ from: day, to: day })).toEqual({
      from: new Date(2025, 2, 9).toISOString(),
      to: new Date(2025, 2, 9, 23, 59, 59, 999).toISOString(),
    });
  },
);

test('either end may be left open', () => {
  expect(schema.parse({ from: '', to: ' ' })).toEqual({});
});

test.each(['2025-02-30', '2025-13-01', '2025-01-00', '9/3/2025', 'today'])(
  '%s is refused',
  from => {
    expect(problemsOf({ from, to: '' })).toEqual(['from: bad day']);
  },
);

test('a period cannot end before it begins', () => {
  expect(problemsOf({ from: '2025-03-09', to: '2025-03-08' })).toEqual([
    'to: backwards',
  ]);
});
