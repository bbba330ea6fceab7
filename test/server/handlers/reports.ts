import type {
  MonthProfit,
  MonthReport,
  SpendingLimit,
} from '../../../src/api/generated';
import {handle} from '../endpoint';

export function buildMonthProfit(
  overrides: Partial<MonthProfit> = {},
): MonthProfit {
  return {
    month: '2027-03',
    salesCentavos: 0,
    incomeCentavos: 0,
    expensesCentavos: 0,
    payrollCentavos: 0,
    totalExpensesCentavos: 0,
    profitCentavos: 0,
    ...overrides,
  };
}

export function buildMonthReport(
  overrides: Partial<MonthReport> = {},
): MonthReport {
  return {
    ...buildMonthProfit(),
    paySettledCentavos: 0,
    profitAfterPaySettledCentavos: 0,
    previousMonths: [],
    cash: {openingCentavos: 0, closingCentavos: 0, kinds: [], changes: []},
    spending: [],
    limits: [],
    outstanding: {
      billsCentavos: 0,
      receivablesCentavos: 0,
      loansOwedToSpaceCentavos: 0,
      loansOwedBySpaceCentavos: 0,
    },
    ...overrides,
  };
}

export function buildSpendingLimit(
  overrides: Partial<SpendingLimit> = {},
): SpendingLimit {
  return {
    categoryId: 'stock',
    categoryName: 'Stock',
    categoryIcon: 'basket-outline',
    limitCentavos: 100_000,
    spentCentavos: 0,
    ...overrides,
  };
}

export const reportHandlers = [
  handle('getMonthReport', ({month}) => buildMonthReport({month})),
  handle('listSpendingLimits', () => []),
];
