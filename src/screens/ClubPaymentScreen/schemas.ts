import {z} from 'zod';

import type {ClubCycle} from '../../api/generated';
import {i18n} from '../../i18n/i18n';
import {findParticipant, getUnpaidCentavos} from '../../utils/clubRounds';
import {formatCentavos} from '../../utils/money';
import {amountSchema, noteSchema} from '../../utils/schemas';

export const paymentSchema = z.object({
  accountId: z
    .string()
    .nullable()
    .pipe(z.string({error: () => i18n.t('posting:accountRequired')})),
  note: noteSchema,
  date: z.string(),
});

const contributionSchema = paymentSchema.extend({
  personId: z.string(),
  coveredByPersonId: z.string().nullable(),
  amount: amountSchema,
});

export type PaymentValues = z.input<typeof paymentSchema>;
export type ValidPayment = z.output<typeof paymentSchema>;
export type ContributionValues = z.input<typeof contributionSchema>;
export type ValidContribution = z.output<typeof contributionSchema>;

export function createContributionSchema(
  cycle: ClubCycle,
): typeof contributionSchema {
  return contributionSchema.superRefine(({personId, amount}, context) => {
    const participant = findParticipant(cycle, personId);
    const maxCentavos = participant
      ? getUnpaidCentavos(participant, cycle.rounds.length)
      : 0;
    if (amount > maxCentavos) {
      context.addIssue({
        code: 'custom',
        path: ['amount'],
        message: i18n.t('errors:contribution_exceeds_cycle', {
          remainingCentavos: formatCentavos(maxCentavos),
        }),
      });
    }
  });
}
