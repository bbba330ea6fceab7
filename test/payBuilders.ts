import type {
  DuePayDay,
  PayRule,
  PayTerms,
  ShareableProfit,
} from '../src/api/generated';
import {buildId, buildPerson, TODAY} from './builders';

const SALARY_TERMS: PayTerms = {
  payType: 'fixed',
  value: 400_000,
  frequency: 'semimonthly',
  startDate: '2027-03-01',
};

export function buildPayRule(overrides: Partial<PayRule> = {}): PayRule {
  return {
    id: buildId(),
    person: buildPerson({name: 'Ana'}),
    terms: SALARY_TERMS,
    nextPayDate: '2027-03-31',
    version: 1,
    ...overrides,
  };
}

/** Ana's ₱4,000.00, due today, while she owes ₱1,500.00. */
export function buildDuePayDay(overrides: Partial<DuePayDay> = {}): DuePayDay {
  return {
    payRuleId: buildId(),
    person: buildPerson({name: 'Ana'}),
    terms: SALARY_TERMS,
    periodStartDate: '2027-03-01',
    payDate: TODAY,
    salesBase: null,
    grossCentavos: 400_000,
    debtCentavos: 150_000,
    laterPayDates: [],
    ...overrides,
  };
}

/** ₱10,000.00 of profit in March 2027, none of it shared. */
export function buildShareableProfit(
  overrides: Partial<ShareableProfit> = {},
): ShareableProfit {
  return {
    month: '2027-03',
    profitCentavos: 1_000_000,
    paySettledCentavos: 0,
    profitAfterPaySettledCentavos: 1_000_000,
    sharedCentavos: 0,
    undistributedCentavos: 1_000_000,
    lastSplit: [],
    ...overrides,
  };
}
