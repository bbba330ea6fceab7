import {z} from 'zod';

import {i18n} from '../i18n/i18n';
import {parseAmount, type AmountRules} from './parseAmount';

export const MAX_NOTE_LENGTH = 200;
export const MAX_NAME_LENGTH = 60;

/** Counts code points, as the server does: an emoji is one, not two. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Takes the text of an amount field and yields centavos. */
export function createAmountSchema(
  rules?: AmountRules,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseAmount(text, rules);
    if (!result.isValid) {
      context.addIssue({
        code: 'custom',
        message: i18n.t(`validation:${result.error}`),
      });
      return z.NEVER;
    }
    return result.centavos;
  });
}

function createTrimmedTextSchema(maxLength: number): z.ZodType<string, string> {
  return z
    .string()
    .overwrite(text => text.replace(/[\t\r\n]+/g, ' ').trim())
    .refine(text => !text.includes('\0'), {
      error: () => i18n.t('validation:textInvalid'),
    })
    .refine(text => countCharacters(text) <= maxLength, {
      error: () => i18n.t('validation:textTooLong', {maxLength}),
    });
}

/** Yields one trimmed, non-empty line of at most `maxLength` characters. */
export function createTextSchema(
  maxLength: number,
  getRequiredMessage = (): string => i18n.t('validation:textRequired'),
): z.ZodType<string, string> {
  return createTrimmedTextSchema(maxLength).refine(text => text !== '', {
    error: getRequiredMessage,
  });
}

/** As `createTextSchema`, but blank text yields null. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodType<string | null, string> {
  return createTrimmedTextSchema(maxLength).transform(text => text || null);
}

export const amountSchema = createAmountSchema();
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH, () =>
  i18n.t('validation:noteRequired'),
);
export const nameSchema = createTextSchema(MAX_NAME_LENGTH, () =>
  i18n.t('validation:nameRequired'),
);
export const counterpartySchema = createOptionalTextSchema(MAX_NAME_LENGTH);
