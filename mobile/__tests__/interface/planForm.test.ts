import { planForm } from '../../src/features/isolation/planForm';

const today = (hours, minutes = 0) => new Date(2027, 2, 3, hours, minutes);
const read = (time, hours) =>
  planForm(
    key => key,
    () => today(8).getTime(),
  ).safeParse({ day: today(0).toISOString(), time, hours });

test.each(['9:30', '09.30', '930', ' ٠٩:٣٠ '])(
  'a plan can start at %s',
  time => {
    expect(read(time, '١٫٥').data).toEqual({
      plannedFor: today(9, 30).toISOString(),
      plannedUntil: today(11).toISOString(),
    });
  },
);

test.each([
  ['24:00', '2', 'jobs.plan.badTime'],
  ['9:5', '2', 'jobs.plan.badTime'],
  ['7', '2', 'jobs.plan.past'],
  ['9', '0', 'jobs.plan.badHours'],
  ['9', '', 'jobs.plan.badHours'],
])('a start of %s for %s hours is refused', (time, hours, message) => {
  expect(read(time, hours).error.issues).toMatchObject([{ message }]);
});
