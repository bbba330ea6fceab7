import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import type {Account} from '../../api/generated';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {usePosting, type PostingState} from '../../hooks/usePosting';
import {i18n} from '../../i18n/i18n';
import type {AccountParamList} from '../../navigation/accountScreens';
import {
  convertStatedBalance,
  getStatedCentavos,
} from '../../utils/accountBalances';
import {parseAmount} from '../../utils/parseAmount';
import {
  createAmountSchema,
  createTextSchema,
  MAX_NOTE_LENGTH,
} from '../../utils/schemas';

const BALANCE_RULES = {allowZero: true};

const correctionSchema = z.object({
  balance: createAmountSchema(BALANCE_RULES),
  isInCredit: z.boolean(),
  reason: createTextSchema(MAX_NOTE_LENGTH, () =>
    i18n.t('accounts:correction.reasonRequired'),
  ),
});

export type CorrectionFormValues = z.input<typeof correctionSchema>;

export interface CorrectBalanceModel {
  form: UseFormReturn<
    CorrectionFormValues,
    unknown,
    z.output<typeof correctionSchema>
  >;
  posting: PostingState;
  /** The typed figure less the recorded one, both as stated; undefined while invalid. */
  differenceCentavos: number | undefined;
  saveCorrection: () => void;
}

export function useCorrectBalanceScreen(
  account: Account,
  {postingId, prefill}: AccountParamList['CorrectBalance'],
): CorrectBalanceModel {
  const {t} = useTranslation('accounts');
  const {spaceId, today} = useCurrentSpace();
  const {id: accountId, kind, name} = account;
  const form = useForm({
    resolver: zodResolver(correctionSchema),
    defaultValues: prefill ?? {balance: '', isInCredit: false, reason: ''},
  });
  const posting = usePosting({form, postingId});
  const [balanceText, isInCredit] = form.watch(['balance', 'isInCredit']);
  const typedBalance = parseAmount(balanceText, BALANCE_RULES);

  const saveCorrection = form.handleSubmit(async ({reason, ...values}) => {
    const actualBalanceCentavos = getStatedCentavos(kind, values);
    // Only the pending row uses this; the server computes the posted difference.
    const deltaCentavos =
      convertStatedBalance(kind, actualBalanceCentavos) -
      account.balanceCentavos;
    const amountCentavos = Math.abs(deltaCentavos);
    const direction = deltaCentavos < 0 ? 'out' : 'in';
    await posting.submit({
      entry: {
        type: 'adjustment',
        amountCentavos,
        date: today,
        note: reason,
        lines: [{accountId, direction, amountCentavos}],
      },
      buildRequest: ({id}) => ({
        endpoint: 'correctBalance',
        args: {
          spaceId,
          accountId,
          correctBalanceRequest: {id, actualBalanceCentavos, reason},
        },
      }),
      editRoute: {
        name: 'CorrectBalance',
        params: {accountId, prefill: form.getValues()},
      },
      savedMessage: t(
        deltaCentavos === 0 ? 'correction.unchanged' : 'correction.saved',
        {name},
      ),
    });
  });

  return {
    form,
    posting,
    differenceCentavos: typedBalance.isValid
      ? getStatedCentavos(kind, {balance: typedBalance.centavos, isInCredit}) -
        convertStatedBalance(kind, account.balanceCentavos)
      : undefined,
    saveCorrection,
  };
}
