import {useRef, useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {v7 as createUuid} from 'uuid';

import {getProblem} from '../api/errors';
import type {BalanceCountAnswer} from '../api/generated';
import type {RequestError} from '../api/requestError';
import {showSnackbar} from '../components/organisms/Snackbar';
import type {
  EditRoute,
  EntryPreview,
  OperationRequest,
} from '../store/queue/types';
import {
  findShortfall,
  listLaterBalanceCounts,
  listUncountedLines,
  type Shortfall,
} from '../utils/funds';
import {
  sumLinesByAccount,
  toEntryLine,
  type PostingLine,
} from '../utils/postingLines';
import {useAccounts} from './useAccounts';
import {
  useBalanceCountQuestion,
  type BalanceCountQuestion,
} from './useBalanceCountQuestion';
import {useCurrentSpace} from './useCurrentSpace';
import {useDiscardPrompt} from './useDiscardPrompt';
import {
  useFixFunds,
  type FixFundsOptions,
  type FixFundsSheets,
} from './useFixFunds';
import {useFormRefusal, type FormRefusalOptions} from './useFormRefusal';
import {useQueue} from './useQueue';

const UNDO_DURATION_MS = 10_000;

export interface Posting {
  /** The pending row. Its date and lines also drive the funds check and the count question. */
  entry: Omit<EntryPreview, 'lines'> & {lines: PostingLine[]};
  /** Spread `fields` into the request's body. */
  buildRequest: (fields: {
    id: string;
    balanceCountAnswers: BalanceCountAnswer[];
  }) => OperationRequest;
  /** Reopens the form from Needs attention. Its params gain `postingId`. */
  editRoute?: EditRoute;
  /** The text of the Undo snackbar. */
  savedMessage: string;
  /** Runs once the posting is on the server or waits in the queue. */
  onAccepted?: (postingId: string) => void;
}

export interface PostingOptions<Values extends FieldValues, Output>
  extends FixFundsOptions, FormRefusalOptions<Values, Output> {
  /** The id of the refused posting that this form corrects. */
  postingId?: string;
  /** Whether leaving asks first. Defaults to the form's own flag. */
  isDirty?: boolean;
  /** Replaces the default, which closes the screen. */
  onSaved?: (postingId: string) => void;
}

export interface PostingState
  extends FixFundsSheets, Pick<BalanceCountQuestion, 'balanceCountSheet'> {
  /** The client id. It also identifies the posting's first entry. */
  postingId: string;
  /** Does nothing while a save is in progress or after one has succeeded. */
  submit: (posting: Posting) => Promise<void>;
  /** Allows another posting from a screen that stays open after a save. */
  startNext: () => void;
  isSubmitting: boolean;
  /** A refusal that belongs to no field. */
  errorMessage: string | null;
}

/** Saves anything that moves or owes money. Render the result with `PostingFooter`. */
export function usePosting<Values extends FieldValues, Output = Values>(
  options: PostingOptions<Values, Output> = {},
): PostingState {
  const {t} = useTranslation();
  const queue = useQueue();
  const {spaceId} = useCurrentSpace();
  const {allAccounts} = useAccounts(spaceId);
  const {openFixFunds, ...fixFundsSheets} = useFixFunds(options);
  const {askAboutCounts, balanceCountSheet} = useBalanceCountQuestion('entry');
  const {errorMessage, showRefusal, clearRefusal} = useFormRefusal(options);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const {closeScreen, skipPrompt} = useDiscardPrompt(
    options.isDirty ?? options.form?.formState.isDirty ?? false,
    {title: t('discard.entryTitle'), isSaving: isSubmitting},
  );
  const [id, setId] = useState(() => options.postingId ?? createUuid());
  // A ref, because a second tap can arrive before the next render.
  const isLocked = useRef(false);

  async function sendPosting(
    {entry, buildRequest, editRoute}: Posting,
    answers: BalanceCountAnswer[],
  ): Promise<RequestError | undefined> {
    setIsSubmitting(true);
    const result = await queue.submit({
      id,
      spaceId,
      request: buildRequest({id, balanceCountAnswers: answers}),
      preview: {
        entry: {
          ...entry,
          lines: entry.lines.map(line => toEntryLine(line, allAccounts)),
        },
        accountDeltas: sumLinesByAccount(
          listUncountedLines(entry.lines, answers),
        ),
      },
      editRoute: editRoute && {
        ...editRoute,
        params: {...editRoute.params, postingId: id},
      },
    });
    setIsSubmitting(false);
    return result.status === 'refused' ? result.error : undefined;
  }

  /** Resolves to true once the posting is on the server or waits in the queue. */
  async function savePosting(
    posting: Posting,
    answers: BalanceCountAnswer[],
  ): Promise<boolean> {
    const {date, lines} = posting.entry;
    const cachedShortfall = findShortfall(
      listUncountedLines(lines, answers),
      allAccounts,
    );
    const error = cachedShortfall
      ? undefined
      : await sendPosting(posting, answers);

    const shortfall: Shortfall | undefined =
      cachedShortfall ?? getProblem(error, 'insufficient_funds');
    if (shortfall) {
      openFixFunds({shortfall, date, lines});
      return false;
    }
    const question = getProblem(error, 'balance_count_answer_required');
    if (question) {
      const laterAnswers = await askAboutCounts(question.accounts);
      return (
        laterAnswers !== null &&
        savePosting(posting, [...answers, ...laterAnswers])
      );
    }
    if (error) {
      showRefusal(error);
    }
    return !error;
  }

  async function submit(posting: Posting): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    clearRefusal();
    Keyboard.dismiss();
    const {date, lines} = posting.entry;
    const answers = await askAboutCounts(
      listLaterBalanceCounts(lines, date, allAccounts),
    );
    if (answers === null || !(await savePosting(posting, answers))) {
      isLocked.current = false;
      return;
    }
    showSnackbar({
      message: posting.savedMessage,
      action: {label: t('undo'), onPress: () => queue.undo(id)},
      durationMs: UNDO_DURATION_MS,
    });
    posting.onAccepted?.(id);
    skipPrompt();
    (options.onSaved ?? closeScreen)(id);
  }

  function startNext(): void {
    isLocked.current = false;
    clearRefusal();
    setId(createUuid());
  }

  return {
    ...fixFundsSheets,
    balanceCountSheet,
    postingId: id,
    submit,
    startNext,
    isSubmitting,
    errorMessage,
  };
}
