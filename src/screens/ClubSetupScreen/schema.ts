import {z} from 'zod';

import {i18n} from '../../i18n/i18n';
import {formatCentavos, MAX_AMOUNT_CENTAVOS} from '../../utils/money';
import {amountSchema} from '../../utils/schemas';

export const MIN_SLOT_COUNT = 2;
export const MAX_SLOT_COUNT = 60;

export const setupSchema = z
  .object({
    amount: amountSchema,
    frequency: z.enum(['weekly', 'semimonthly', 'monthly']),
    startDate: z.string(),
    orderMethod: z.enum(['chosen', 'drawn']),
    slots: z
      .array(z.object({personId: z.string()}))
      .min(MIN_SLOT_COUNT, {error: () => i18n.t('clubs:setup.tooFewSlots')}),
  })
  .refine(({amount, slots}) => amount * slots.length <= MAX_AMOUNT_CENTAVOS, {
    path: ['amount'],
    error: () =>
      i18n.t('clubs:setup.payoutTooLarge', {
        amount: formatCentavos(MAX_AMOUNT_CENTAVOS),
      }),
  });

export type SetupValues = z.input<typeof setupSchema>;
export type ValidSetup = z.output<typeof setupSchema>;
