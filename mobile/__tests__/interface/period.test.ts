import { withPickedDay } from '../../src/features/history/filter';

test.each([
  [[9], 9, 9],
  [[9, 9], 9, 9],
  [[9, 12], 9, 12],
  [[12, 9], 9, 12],
  [[9, 12, 10], 10, 10],
])(
  'picking %j covers the whole days from %d to %d where the user is',
  (days, first, last) => {
    expect(
      days.map(day => new Date(2025, 2, day, 12)).reduce(withPickedDay, {}),
    ).toEqual({
      from: new Date(2025, 2, first).toISOString(),
      to: new Date(2025, 2, last, 23, 59, 59, 999).toISOString(),
    });
  },
);
