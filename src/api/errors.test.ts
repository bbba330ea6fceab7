import openApi from '../../server/openapi.json';
import errorTexts from '../i18n/locales/en/errors.json';
import {getErrorMessage} from './errors';

const variants: {properties: {code: {enum: string[]}}}[] =
  openApi.components.schemas.ApiError.oneOf;

describe.each(
  variants.map(({properties}) => [properties.code.enum[0], properties]),
)('the problem code %s', (code, properties) => {
  const texts = Object.entries(errorTexts)
    .filter(([key]) => key === code || key === `${code}_other`)
    .map(([, text]) => String(text));

  test('has a text', () => {
    expect(texts).toHaveLength(1);
  });

  test('has a figure for each placeholder of its text', () => {
    const figureNames = Object.keys(properties).map(name =>
      name.endsWith('Count') ? 'count' : name,
    );
    const placeholders = texts.join().match(/(?<={{)\w+/g) ?? [];

    expect(figureNames).toEqual(expect.arrayContaining(placeholders));
  });
});

test.each([
  [25, 'Too many tries. Try again in 25 seconds.'],
  [61, 'Too many tries. Try again in 2 minutes.'],
  [7200, 'Too many tries. Try again in 2 hours.'],
])('a wait of %d s reads as a duration', (retryAfterSeconds, expected) => {
  const error = {code: 'rate_limited', status: 429, retryAfterSeconds};

  expect(getErrorMessage(error)).toBe(expected);
});

test('a count selects the plural form', () => {
  const error = {code: 'wrong_code', status: 422, remainingAttemptCount: 1};

  expect(getErrorMessage(error)).toBe('That code isn’t right. 1 try left.');
});

test.each([
  [{code: 'added_later', status: 422}],
  [new Error('x')],
  [undefined],
])('the unknown failure %p gets the general text', error => {
  expect(getErrorMessage(error)).toBe(
    'Something went wrong. Please try again.',
  );
});
