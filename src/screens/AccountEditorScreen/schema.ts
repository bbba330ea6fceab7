import {z} from 'zod';

import type {Account} from '../../api/generated';
import {i18n} from '../../i18n/i18n';
import type {CalendarDate} from '../../utils/dates';
import {createAmountSchema, nameSchema} from '../../utils/schemas';

export const ACCOUNT_KINDS = ['cash', 'ewallet', 'bank', 'credit'] as const;

export interface AccountFormValues {
  kind: Account['kind'];
  name: string;
  balance: string;
  isInCredit: boolean;
  date: CalendarDate;
}

export type AccountFormOutput = Omit<AccountFormValues, 'balance'> & {
  balance: number;
};

export function createAccountSchema(
  takenNames: string[],
): z.ZodType<AccountFormOutput, AccountFormValues> {
  return z.object({
    kind: z.enum(ACCOUNT_KINDS),
    // Checked here too, so that an account added offline is not refused later.
    name: nameSchema.refine(
      name =>
        takenNames.every(taken => taken.toLowerCase() !== name.toLowerCase()),
      {error: () => i18n.t('errors:name_taken')},
    ),
    balance: createAmountSchema({allowZero: true}),
    isInCredit: z.boolean(),
    date: z.string(),
  });
}
