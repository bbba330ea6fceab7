import {skipToken} from '@reduxjs/toolkit/query';

import {
  usePreviewProfitShareQuery,
  type ProfitSharePreview,
} from '../../api/generated';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {
  findSplitProblem,
  profitShareSchema,
  type ProfitShareFormValues,
} from './schema';

const PREVIEW_DELAY_MS = 250;

export interface SharePreview {
  /** Undefined until the server has answered for exactly the typed values. */
  preview?: ProfitSharePreview;
  previewError?: unknown;
}

export function useSharePreview(values: ProfitShareFormValues): SharePreview {
  const {spaceId} = useCurrentSpace();
  // The form yields a new object on each render, so its text shows whether typing has paused.
  const valuesText = JSON.stringify(values);
  const isSettled =
    useDebouncedValue(valuesText, PREVIEW_DELAY_MS) === valuesText;
  const share = profitShareSchema.safeParse(values).data;
  const {currentData, error} = usePreviewProfitShareQuery(
    share && isSettled && !findSplitProblem(values.partners)
      ? {
          spaceId,
          month: share.month,
          amountCentavos: share.amount,
          accountId: share.accountId,
          rates: share.partners.map(({percent}) => percent).join(','),
        }
      : skipToken,
  );
  return {preview: currentData, previewError: error};
}
