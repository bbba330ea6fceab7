/** ₱999,999,999.99: the largest amount that the server accepts. */
export const MAX_AMOUNT_CENTAVOS = 99_999_999_999;

export const PESO_SIGN = '₱';
const MINUS_SIGN = '−';

export interface CentavosFormatOptions {
  /** Prefixes a positive amount with "+". A negative amount always has its sign. */
  showPlusSign?: boolean;
}

export interface CentavosDisplayParts {
  /** Sign, currency symbol and grouped pesos: "−₱1,500". */
  whole: string;
  /** Decimal point and centavos: ".50". */
  fraction: string;
}

function splitDigits(centavos: number): CentavosDisplayParts {
  const digits = String(Math.abs(centavos)).padStart(3, '0');
  return {
    whole: digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ','),
    fraction: `.${digits.slice(-2)}`,
  };
}

function getSign(centavos: number, showPlusSign: boolean): string {
  if (centavos < 0) {
    return MINUS_SIGN;
  }
  return centavos > 0 && showPlusSign ? '+' : '';
}

/** Splits a formatted amount so that its centavos can be drawn smaller. */
export function splitCentavosForDisplay(
  centavos: number,
  {showPlusSign = false}: CentavosFormatOptions = {},
): CentavosDisplayParts {
  const {whole, fraction} = splitDigits(centavos);
  const sign = getSign(centavos, showPlusSign);
  return {whole: `${sign}${PESO_SIGN}${whole}`, fraction};
}

/** Formats 150050 as "₱1,500.50". */
export function formatCentavos(
  centavos: number,
  options?: CentavosFormatOptions,
): string {
  const {whole, fraction} = splitCentavosForDisplay(centavos, options);
  return whole + fraction;
}

/** Formats 150050 as "1,500.50", the text that prefills an amount field. */
export function formatCentavosForInput(centavos: number): string {
  const {whole, fraction} = splitDigits(centavos);
  return `${centavos < 0 ? '-' : ''}${whole}${fraction}`;
}

export function sumCentavos(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}
