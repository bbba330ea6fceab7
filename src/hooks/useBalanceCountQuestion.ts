import {useState} from 'react';

import type {
  BalanceCountAnswer,
  UnansweredBalanceCount,
} from '../api/generated';
import type {BalanceCountSheetProps} from '../components/organisms/BalanceCountSheet';

export interface BalanceCountQuestion {
  /** Asks about each count in turn. Resolves to null when the user dismisses a question. */
  askAboutCounts: (
    counts: UnansweredBalanceCount[],
  ) => Promise<BalanceCountAnswer[] | null>;
  balanceCountSheet: BalanceCountSheetProps | null;
}

export function useBalanceCountQuestion(
  subject: BalanceCountSheetProps['subject'],
): BalanceCountQuestion {
  const [sheet, setSheet] = useState<BalanceCountSheetProps | null>(null);

  function askAboutCount(
    count: UnansweredBalanceCount,
  ): Promise<boolean | null> {
    return new Promise(onAnswer =>
      setSheet({visible: true, count, subject, onAnswer}),
    );
  }

  async function askAboutCounts(
    counts: UnansweredBalanceCount[],
  ): Promise<BalanceCountAnswer[] | null> {
    const answers: BalanceCountAnswer[] = [];
    for (const count of counts) {
      const included = await askAboutCount(count);
      if (included === null) {
        break;
      }
      answers.push({accountId: count.accountId, included});
    }
    setSheet(current => current && {...current, visible: false});
    return answers.length === counts.length ? answers : null;
  }

  return {askAboutCounts, balanceCountSheet: sheet};
}
