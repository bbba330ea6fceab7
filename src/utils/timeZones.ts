import type {TimeZoneOption} from '../api/generated';

const MAX_MATCH_COUNT = 20;

/** Offered before a search: the Philippines, and where many Filipinos work. */
const SUGGESTED_TIME_ZONES = [
  'Asia/Manila',
  'Asia/Dubai',
  'Asia/Riyadh',
  'Asia/Singapore',
  'Asia/Hong_Kong',
  'Asia/Tokyo',
  'Australia/Sydney',
  'Europe/London',
  'America/Los_Angeles',
  'America/New_York',
];

/** `America/Los_Angeles` becomes `Los Angeles`. */
export function formatTimeZoneCity(name: string): string {
  return name.replace(/.*\//, '').replace(/_/g, ' ');
}

/** For example `Asia · GMT+5:30`. */
export function formatTimeZoneDetails({
  name,
  offsetMinutes,
}: TimeZoneOption): string {
  const [area] = name.split('/');
  const sign = offsetMinutes < 0 ? '−' : '+';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `${area} · GMT${sign}${hours}${minutes ? `:${minutes}` : ''}`;
}

/** A blank `searchText` yields the current time zone and the suggested ones. */
export function searchTimeZones(
  options: TimeZoneOption[],
  searchText: string,
  currentName: string,
): TimeZoneOption[] {
  const term = searchText.trim().toLowerCase().replace(/\s+/g, '_');
  if (!term) {
    return [...new Set([currentName, ...SUGGESTED_TIME_ZONES])].flatMap(name =>
      options.filter(option => option.name === name),
    );
  }
  return options
    .filter(option => option.name.toLowerCase().includes(term))
    .slice(0, MAX_MATCH_COUNT);
}
