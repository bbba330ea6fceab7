import {z} from 'zod';

import {i18n} from '../../i18n/i18n';
import {
  formatPercent,
  formatPercentForInput,
  parsePercentOrZero,
  percentSchema,
  WHOLE_BASIS_POINTS,
} from '../../utils/percent';
import {amountSchema} from '../../utils/schemas';

export const MAX_PARTNER_COUNT = 20;

export const profitShareSchema = z.object({
  month: z.string(),
  amount: amountSchema,
  accountId: z
    .string()
    .nullable()
    .pipe(z.string({error: () => i18n.t('pay:accountRequired')})),
  date: z.string(),
  partners: z.array(z.object({personId: z.string(), percent: percentSchema})),
});

export type ProfitShareFormValues = z.input<typeof profitShareSchema>;
export type ProfitShareFormOutput = z.output<typeof profitShareSchema>;
type PartnerValues = ProfitShareFormValues['partners'];

/** 100% less the partners' percentages, in basis points. Negative when they exceed it. */
export function getUnassignedRate(partners: PartnerValues): number {
  return partners.reduce(
    (rate, {percent}) => rate - parsePercentOrZero(percent),
    WHOLE_BASIS_POINTS,
  );
}

/** Why the percentages cannot be saved, or undefined when they total 100. */
export function findSplitProblem(partners: PartnerValues): string | undefined {
  const rate = getUnassignedRate(partners);
  if (rate === 0) {
    return undefined;
  }
  return i18n.t(
    rate > 0
      ? 'profitShare:editor.unassigned'
      : 'profitShare:editor.overassigned',
    {
      percent: formatPercent(Math.abs(rate)),
    },
  );
}

/** Equal percentages that total 100: earlier partners get the odd hundredths. */
export function splitEvenly(partners: PartnerValues): PartnerValues {
  const {length} = partners;
  return partners.map(({personId}, index) => ({
    personId,
    percent: formatPercentForInput(
      Math.floor(WHOLE_BASIS_POINTS / length) +
        (index < WHOLE_BASIS_POINTS % length ? 1 : 0),
    ),
  }));
}
