import {i18n} from '../i18n/i18n';
import {
  addDays,
  addMonths,
  countDaysBetween,
  formatDateWithDay,
  formatMonth,
  formatRelativeDate,
  getMonthRange,
  getToday,
} from './dates';

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['Asia/Manila', '2027-02-28T22:30:00Z', '2027-03-01'],
  ['Asia/Manila', '2027-04-30T15:59:00Z', '2027-04-30'],
  ['America/Los_Angeles', '2027-02-02T03:00:00Z', '2027-02-01'],
])('today in %s at %s is %s', (timeZone, instant, expected) => {
  expect(getToday(timeZone, new Date(instant))).toBe(expected);
});

test('an unknown time zone falls back to the zone of the phone', () => {
  expect(getToday('Mars/Olympus', new Date(2027, 5, 15, 12))).toBe(
    '2027-06-15',
  );
});

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('adding months crosses a year', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('the day count to an earlier date is negative', () => {
  expect(countDaysBetween('2027-03-20', '2027-03-10')).toBe(-10);
});

test('a month range ends on the last day of the month', () => {
  expect(getMonthRange('2028-02')).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
});

test.each([
  ['2027-06-15', 'Today'],
  ['2027-06-14', 'Yesterday'],
  ['2027-06-16', 'Tomorrow'],
  ['2027-02-02', 'Feb 2'],
  ['2026-12-31', 'Dec 31, 2026'],
])('%s seen on 2027-06-15 reads "%s"', (date, expected) => {
  expect(formatRelativeDate(date, '2027-06-15')).toBe(expected);
});

test('dates follow the Filipino language setting', async () => {
  await i18n.changeLanguage('fil');

  expect([
    formatDateWithDay('2027-06-15', '2027-06-15'),
    formatDateWithDay('2027-06-07', '2027-06-15'),
    formatMonth('2027-06'),
  ]).toEqual(['Ngayon, Hun 15', 'Lun, Hun 7', 'Hunyo 2027']);
});
