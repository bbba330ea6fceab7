import {z} from 'zod';

import {i18n} from '../i18n/i18n';

/** Yields the address trimmed and lowercased, as the server stores it. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
    error: () => i18n.t('signIn:emailInvalid'),
  });
