import fc from 'fast-check';

import {
  formatCentavos,
  formatCentavosForInput,
  MAX_AMOUNT_CENTAVOS,
} from './money';
import {parseAmount} from './parseAmount';

test.each([
  ['19.99', 1999],
  ['1500', 150000],
  ['86,40', 8640],
  ['1,500', 150000],
  ['₱1,659.84', 165984],
  ['PHP 1 500.5', 150050],
  ['P20', 2000],
  ['.5', 50],
  ['20.', 2000],
  ['1 500,5', 150050],
  ['25000000', 2500000000],
  ['999,999,999.99', 99999999999],
])('parses %s as %i centavos', (text, centavos) => {
  expect(parseAmount(text)).toEqual({isValid: true, centavos});
});

test.each([
  ['  ', 'amountRequired'],
  ['12345678901234567890', 'amountTooLarge'],
  ['1000000000', 'amountTooLarge'],
  ['0', 'amountZero'],
  ['-5', 'amountNegative'],
  ['₱−5', 'amountNegative'],
  ['1.005', 'amountTooPrecise'],
  ['0,500', 'amountTooPrecise'],
  ['1.500,50', 'amountInvalid'],
  ['1,50,0', 'amountInvalid'],
  ['12 50', 'amountInvalid'],
  ['1e3', 'amountInvalid'],
  ['.', 'amountInvalid'],
])('refuses %s with %s', (text, error) => {
  expect(parseAmount(text)).toEqual({isValid: false, error});
});

test('accepts zero when the rules allow it', () => {
  expect(parseAmount('0', {allowZero: true})).toEqual({
    isValid: true,
    centavos: 0,
  });
});

test('accepts a negative amount when the rules allow it', () => {
  expect(parseAmount('-5', {allowNegative: true})).toEqual({
    isValid: true,
    centavos: -500,
  });
});

test('parses every formatted amount back to its centavos', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: MAX_AMOUNT_CENTAVOS}), centavos => {
      const expected = {isValid: true, centavos};
      expect(parseAmount(formatCentavos(centavos))).toEqual(expected);
      expect(parseAmount(formatCentavosForInput(centavos))).toEqual(expected);
    }),
    {seed: 1},
  );
});
