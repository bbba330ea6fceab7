import {z} from 'zod';

import type {Frequency, PayRule, PayTerms, PayType} from '../../api/generated';
import {i18n} from '../../i18n/i18n';
import type {CalendarDate} from '../../utils/dates';
import {formatCentavosForInput} from '../../utils/money';
import {formatPercentForInput, percentSchema} from '../../utils/percent';
import {amountSchema} from '../../utils/schemas';

/** `amount` and `percent` are separate, so that ₱50 never turns into 50% with the pay type. */
export interface PayRuleFormValues {
  personId: string | null;
  payType: PayType;
  amount: string;
  percent: string;
  frequency: Frequency;
  startDate: CalendarDate;
}

export interface PayRuleFormOutput {
  personId: string;
  terms: PayTerms;
}

export function createPayRuleSchema(
  payType: PayType,
): z.ZodType<PayRuleFormOutput, PayRuleFormValues> {
  const unusedSchema = z.string().transform(() => 0);
  const isFixed = payType === 'fixed';
  return z
    .object({
      personId: z
        .string()
        .nullable()
        .pipe(z.string({error: i18n.t('pay:editor.personRequired')})),
      payType: z.custom<PayType>(),
      amount: isFixed ? amountSchema : unusedSchema,
      percent: isFixed ? unusedSchema : percentSchema,
      frequency: z.custom<Frequency>(),
      startDate: z.string(),
    })
    .transform(({personId, amount, percent, ...terms}) => ({
      personId,
      terms: {...terms, value: isFixed ? amount : percent},
    }));
}

export function getDefaultValues(
  rule: PayRule | undefined,
  today: CalendarDate,
): PayRuleFormValues {
  const terms = rule?.terms;
  return {
    personId: rule?.person.id ?? null,
    payType: terms?.payType ?? 'fixed',
    amount:
      terms?.payType === 'fixed' ? formatCentavosForInput(terms.value) : '',
    percent:
      terms?.payType === 'sales_share'
        ? formatPercentForInput(terms.value)
        : '',
    frequency: terms?.frequency ?? 'semimonthly',
    startDate: terms?.startDate ?? today,
  };
}
