import {MAX_AMOUNT_CENTAVOS} from './money';

export type AmountError =
  | 'amountRequired'
  | 'amountInvalid'
  | 'amountNegative'
  | 'amountZero'
  | 'amountTooPrecise'
  | 'amountTooLarge';

export type AmountParseResult =
  {isValid: true; centavos: number} | {isValid: false; error: AmountError};

export interface AmountRules {
  /** A balance can be zero; the amount of an entry cannot. */
  allowZero?: boolean;
  allowNegative?: boolean;
}

const PREFIX = /^([-−]?)\s*(?:₱|php|p)?\s*([-−]?)/i;
const POINT_DECIMAL = /^(\d*|[1-9]\d{0,2}(?:[,\s]\d{3})+)(?:\.(\d*))?$/;
// Keypads of some locales offer only a comma. "1,500" matches POINT_DECIMAL first.
const COMMA_DECIMAL = /^(\d*|[1-9]\d{0,2}(?:\s\d{3})+),(\d*)$/;

function createFailure(error: AmountError): AmountParseResult {
  return {isValid: false, error};
}

/** Parses typed or pasted pesos into centavos without rounding or guessing. */
export function parseAmount(
  text: string,
  {allowZero = false, allowNegative = false}: AmountRules = {},
): AmountParseResult {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return createFailure('amountRequired');
  }

  const numberText = trimmedText.replace(PREFIX, '');
  const match =
    POINT_DECIMAL.exec(numberText) ?? COMMA_DECIMAL.exec(numberText);
  if (!match || !/\d/.test(numberText)) {
    return createFailure('amountInvalid');
  }

  const [, wholeText = '', fractionDigits = ''] = match;
  if (fractionDigits.length > 2) {
    return createFailure('amountTooPrecise');
  }

  const centavos = Number(
    wholeText.replace(/\D/g, '') + fractionDigits.padEnd(2, '0'),
  );
  if (centavos === 0) {
    return allowZero ? {isValid: true, centavos} : createFailure('amountZero');
  }

  const isNegative = /[-−]/.test(trimmedText);
  if (isNegative && !allowNegative) {
    return createFailure('amountNegative');
  }
  if (centavos > MAX_AMOUNT_CENTAVOS) {
    return createFailure('amountTooLarge');
  }
  return {isValid: true, centavos: isNegative ? -centavos : centavos};
}

/** For live previews, where text that is not yet an amount counts as zero. */
export function parseAmountOrZero(text: string): number {
  const result = parseAmount(text);
  return result.isValid ? result.centavos : 0;
}
