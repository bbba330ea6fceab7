import {z} from 'zod';

import {i18n} from '../i18n/i18n';
import {parseAmountOrZero} from './parseAmount';

/** 100%. */
export const WHOLE_BASIS_POINTS = 10_000;

/** Formats 1250 as "12.5", the text that prefills a percent field. */
export function formatPercentForInput(basisPoints: number): string {
  return String(basisPoints / 100);
}

/** Formats 1250 as "12.5%". */
export function formatPercent(basisPoints: number): string {
  return `${formatPercentForInput(basisPoints)}%`;
}

/** Returns basis points. A percent has two decimals like an amount, so one parser reads both. */
export function parsePercentOrZero(text: string): number {
  return parseAmountOrZero(text.replace(/%\s*$/, ''));
}

/** Takes the text of a percent field and yields 1 to 10,000 basis points. */
export const percentSchema = z
  .string()
  .transform(parsePercentOrZero)
  .refine(basisPoints => basisPoints > 0 && basisPoints <= WHOLE_BASIS_POINTS, {
    error: () => i18n.t('pay:percentInvalid'),
  });
