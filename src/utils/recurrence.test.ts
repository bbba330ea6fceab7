import {alignDueDate} from './recurrence';

test.each([
  ['2028-02-01', '2028-02-15'],
  ['2028-02-15', '2028-02-15'],
  ['2028-02-16', '2028-02-29'],
])('a semimonthly bill chosen on %s is first due on %s', (date, expected) => {
  expect(alignDueDate(date, 'semimonthly')).toBe(expected);
});
