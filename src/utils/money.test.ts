import {
  formatCentavos,
  formatCentavosForInput,
  splitCentavosForDisplay,
} from './money';

test.each([
  [0, '₱0.00'],
  [5, '₱0.05'],
  [150000, '₱1,500.00'],
  [-60000, '−₱600.00'],
  [99_999_999_999, '₱999,999,999.99'],
])('formats %i centavos as %s', (centavos, expected) => {
  expect(formatCentavos(centavos)).toBe(expected);
});

test.each([
  [325000, '+₱3,250.00'],
  [0, '₱0.00'],
])('with showPlusSign, formats %i centavos as %s', (centavos, expected) => {
  expect(formatCentavos(centavos, {showPlusSign: true})).toBe(expected);
});

test('separates the centavos for display', () => {
  expect(splitCentavosForDisplay(1842050)).toEqual({
    whole: '₱18,420',
    fraction: '.50',
  });
});

test('formats field text without a currency symbol', () => {
  expect(formatCentavosForInput(-165984)).toBe('-1,659.84');
});
