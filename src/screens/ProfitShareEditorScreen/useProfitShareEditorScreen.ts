import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useGetShareableProfitQuery} from '../../api/generated';
import {useConfirm} from '../../hooks/useConfirm';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useDefaultAccountId} from '../../hooks/useDefaultAccountId';
import {
  usePosting,
  type Posting,
  type PostingState,
} from '../../hooks/usePosting';
import type {PayParamList} from '../../navigation/payScreens';
import {formatMonth} from '../../utils/dates';
import {formatCentavos} from '../../utils/money';
import {parseAmountOrZero} from '../../utils/parseAmount';
import {
  findSplitProblem,
  profitShareSchema,
  type ProfitShareFormOutput,
  type ProfitShareFormValues,
} from './schema';
import {useSharePreview, type SharePreview} from './useSharePreview';

export type ProfitShareForm = UseFormReturn<
  ProfitShareFormValues,
  unknown,
  ProfitShareFormOutput
>;

export interface ProfitShareEditorModel extends SharePreview {
  form: ProfitShareForm;
  posting: PostingState;
  /** Undefined until the chosen month's figures have loaded. */
  undistributedCentavos: number | undefined;
  /** Set when the amount exceeds the month's undistributed profit. */
  warning: string | undefined;
  /** Set when the percentages do not total 100. */
  splitProblem: string | undefined;
  saveShare: () => void;
}

export function useProfitShareEditorScreen({
  prefill,
  postingId,
}: PayParamList['ProfitShareEditor']): ProfitShareEditorModel {
  const {t} = useTranslation('profitShare');
  const {spaceId, today} = useCurrentSpace();
  const confirm = useConfirm();
  const form = useForm({
    resolver: zodResolver(profitShareSchema),
    defaultValues: {
      amount: '',
      accountId: useDefaultAccountId('profit_share'),
      date: today,
      ...prefill,
    },
  });
  const posting = usePosting({
    form,
    postingId,
    onMoveFunds: ({toAccountId}) =>
      form.setValue('accountId', toAccountId, {shouldDirty: true}),
  });
  const values = form.watch();
  const monthName = formatMonth(values.month);
  const {currentData: profit} = useGetShareableProfitQuery({
    spaceId,
    month: values.month,
  });
  const excessCentavos = profit
    ? parseAmountOrZero(values.amount) -
      Math.max(profit.undistributedCentavos, 0)
    : 0;
  const warning =
    excessCentavos > 0
      ? t('editor.excess', {
          amount: formatCentavos(excessCentavos),
          month: monthName,
        })
      : undefined;
  const splitProblem = findSplitProblem(values.partners);

  function buildPosting({
    amount: amountCentavos,
    partners,
    ...share
  }: ProfitShareFormOutput): Posting {
    const {accountId, date} = share;
    const note = t('note', {month: monthName});
    return {
      entry: {
        type: 'profit_share',
        amountCentavos,
        date,
        note,
        lines: [{accountId, direction: 'out', amountCentavos}],
      },
      buildRequest: fields => ({
        endpoint: 'createProfitShare',
        args: {
          spaceId,
          createProfitShareRequest: {
            ...fields,
            ...share,
            amountCentavos,
            note,
            partners: partners.map(({personId, percent}) => ({
              personId,
              rateBasisPoints: percent,
            })),
          },
        },
      }),
      editRoute: {
        name: 'ProfitShareEditor',
        params: {prefill: form.getValues()},
      },
      savedMessage: t('editor.saved', {amount: formatCentavos(amountCentavos)}),
    };
  }

  const saveShare = form.handleSubmit(async share => {
    if (splitProblem) {
      form.setFocus('partners.0.percent');
      return;
    }
    const isConfirmed =
      !warning ||
      (await confirm({
        title: t('editor.excessTitle'),
        message: warning,
        confirmLabel: t('editor.excessConfirm'),
      }));
    if (isConfirmed) {
      await posting.submit(buildPosting(share));
    }
  });

  return {
    ...useSharePreview(values),
    form,
    posting,
    undistributedCentavos: profit?.undistributedCentavos,
    warning,
    splitProblem,
    saveShare,
  };
}
