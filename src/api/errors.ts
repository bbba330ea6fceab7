import {i18n} from '../i18n/i18n';
import {formatDate} from '../utils/dates';
import {formatCentavos} from '../utils/money';
import {isRequestError, type RequestError} from './requestError';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3_600;

/** Narrows a failure from a query, a mutation or the queue to the error `code`. */
export function getProblem<Code extends RequestError['code']>(
  error: unknown,
  code: Code,
): (RequestError & {code: Code}) | undefined {
  return isRequestError(error) && error.code === code
    ? (error as RequestError & {code: Code})
    : undefined;
}

function formatDuration(seconds: number): string {
  if (seconds <= SECONDS_PER_MINUTE) {
    return i18n.t('errors:durations.seconds', {count: seconds});
  }
  return seconds <= SECONDS_PER_HOUR
    ? i18n.t('errors:durations.minutes', {
        count: Math.ceil(seconds / SECONDS_PER_MINUTE),
      })
    : i18n.t('errors:durations.hours', {
        count: Math.ceil(seconds / SECONDS_PER_HOUR),
      });
}

/** A figure's name selects its format; a `…Count` becomes the plural `count`. */
function formatFigure([name, value]: [string, unknown]): [string, unknown] {
  if (typeof value === 'number' && name.endsWith('Centavos')) {
    return [name, formatCentavos(value)];
  }
  if (typeof value === 'number' && name.endsWith('Seconds')) {
    return [name, formatDuration(value)];
  }
  if (typeof value === 'string' && /(^d|D)ate$/.test(name)) {
    return [name, formatDate(value)];
  }
  return [name.endsWith('Count') ? 'count' : name, value];
}

/** The user's text for any failure. `errors.json` has one key for each code. */
export function getErrorMessage(error: unknown): string {
  const fallback = i18n.t('errors:internal');
  if (!isRequestError(error)) {
    return fallback;
  }
  const figures = Object.fromEntries(Object.entries(error).map(formatFigure));
  // A newer server can send a code that this version of the app lacks.
  return i18n.t(`errors:${error.code}`, {...figures, defaultValue: fallback});
}
