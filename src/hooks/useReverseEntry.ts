import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';

import {getErrorMessage, getProblem} from '../api/errors';
import {
  useReverseEntryMutation,
  type BalanceCountAnswer,
  type EntrySummary,
} from '../api/generated';
import {showSnackbar} from '../components/organisms/Snackbar';
import {formatCentavos} from '../utils/money';
import {
  useBalanceCountQuestion,
  type BalanceCountQuestion,
} from './useBalanceCountQuestion';
import {useConfirm} from './useConfirm';
import {useCurrentSpace} from './useCurrentSpace';

const REFUSAL_DURATION_MS = 8_000;

type ReversibleEntry = Pick<EntrySummary, 'id' | 'note' | 'amountCentavos'>;

export interface EntryReversal extends Pick<
  BalanceCountQuestion,
  'balanceCountSheet'
> {
  /** Confirms first, and reports a failure itself. Resolves to true once the entry is reversed. */
  reverseEntry: (
    entry: ReversibleEntry,
    purpose?: 'reverse' | 'reenter',
  ) => Promise<boolean>;
  isReversing: boolean;
}

/** Needs a connection: a reversal is not queued and cannot be undone. */
export function useReverseEntry(): EntryReversal {
  const {t} = useTranslation('entryDetail');
  const {spaceId} = useCurrentSpace();
  const confirm = useConfirm();
  const {askAboutCounts, balanceCountSheet} =
    useBalanceCountQuestion('reversal');
  const [requestReversal, {isLoading}] = useReverseEntryMutation();
  // A retry after a lost response repeats the client id, so it succeeds instead of being refused.
  const [clientIds] = useState(() => new Map<string, string>());

  async function sendReversal(
    entryId: string,
    balanceCountAnswers: BalanceCountAnswer[],
  ): Promise<boolean> {
    const id = clientIds.get(entryId) ?? createUuid();
    clientIds.set(entryId, id);
    const {error} = await requestReversal({
      spaceId,
      entryId,
      reverseEntryRequest: {id, balanceCountAnswers},
    });
    const question = getProblem(error, 'balance_count_answer_required');
    if (question) {
      const answers = await askAboutCounts(question.accounts);
      return (
        answers !== null &&
        sendReversal(entryId, [...balanceCountAnswers, ...answers])
      );
    }
    showSnackbar(
      error
        ? {message: getErrorMessage(error), durationMs: REFUSAL_DURATION_MS}
        : {message: t('reversedNotice')},
    );
    return !error;
  }

  async function reverseEntry(
    {id, note, amountCentavos}: ReversibleEntry,
    purpose: 'reverse' | 'reenter' = 'reverse',
  ): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t(`${purpose}.title`),
      message: t(`${purpose}.message`, {
        note,
        amount: formatCentavos(amountCentavos),
      }),
      confirmLabel: t(`${purpose}.confirm`),
      isDestructive: true,
    });
    return isConfirmed && sendReversal(id, []);
  }

  return {reverseEntry, isReversing: isLoading, balanceCountSheet};
}
