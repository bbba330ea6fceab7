import {formatTimeZoneDetails, searchTimeZones} from './timeZones';

const LOS_ANGELES = {name: 'America/Los_Angeles', offsetMinutes: -420};
const ST_JOHNS = {name: 'America/St_Johns', offsetMinutes: -150};
const KATHMANDU = {name: 'Asia/Kathmandu', offsetMinutes: 345};
const MANILA = {name: 'Asia/Manila', offsetMinutes: 480};
const OPTIONS = [LOS_ANGELES, ST_JOHNS, KATHMANDU, MANILA];

test.each([
  [MANILA, 'Asia · GMT+8'],
  [KATHMANDU, 'Asia · GMT+5:45'],
  [ST_JOHNS, 'America · GMT−2:30'],
])('formats %j as %s', (option, expectedText) => {
  expect(formatTimeZoneDetails(option)).toBe(expectedText);
});

test('a search ignores case and matches a space in the city', () => {
  expect(searchTimeZones(OPTIONS, ' LOS an', 'Asia/Manila')).toEqual([
    LOS_ANGELES,
  ]);
});

test('a blank search lists the current time zone, then the suggestions', () => {
  expect(searchTimeZones(OPTIONS, '', 'Asia/Kathmandu')).toEqual([
    KATHMANDU,
    MANILA,
    LOS_ANGELES,
  ]);
});
