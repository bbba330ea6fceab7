import type {LoanOverview} from '../../../src/api/generated';
import {handle} from '../endpoint';

export function buildLoanOverview(
  overrides: Partial<LoanOverview> = {},
): LoanOverview {
  return {
    totals: {owedToSpaceCentavos: 0, owedBySpaceCentavos: 0},
    openPairs: [],
    settledPairs: [],
    groupPairs: [],
    includedPendingIds: [],
    ...overrides,
  };
}

export const loanHandlers = [handle('getLoans', () => buildLoanOverview())];
