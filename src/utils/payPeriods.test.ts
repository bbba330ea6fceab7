import {formatPayPeriod} from './payPeriods';

test.each([
  ['2027-03-01', '2027-03-15', 'Mar 1–15'],
  ['2027-02-26', '2027-03-04', 'Feb 26 – Mar 4'],
  ['2027-03-15', '2027-03-15', 'Mar 15'],
  ['2026-12-16', '2026-12-31', 'Dec 16–31, 2026'],
  ['2026-12-29', '2027-01-04', 'Dec 29, 2026 – Jan 4'],
])('%s to %s reads "%s"', (periodStartDate, payDate, text) => {
  expect(formatPayPeriod({periodStartDate, payDate}, '2027-03-15')).toBe(text);
});
