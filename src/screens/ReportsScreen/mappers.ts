import type {
  MonthProfit,
  MonthReport,
  SpendingShare,
} from '../../api/generated';
import {chartColors} from '../../constants/colors';
import {i18n} from '../../i18n/i18n';
import {addMonths, formatMonth} from '../../utils/dates';
import {formatCentavos} from '../../utils/money';
import type {EntryFilters} from '../EntriesScreen/filters';

export type SpendingSlice = {
  key: string;
  label: string;
  amountCentavos: number;
  percentLabel: string;
  color: string;
  filter: EntryFilters;
};

export type TrendPoint = {
  label: string;
  moneyInCentavos: number;
  moneyOutCentavos: number;
};

export function hasProfitActivity(profit: MonthProfit): boolean {
  return (
    profit.salesCentavos !== 0 ||
    profit.incomeCentavos !== 0 ||
    profit.totalExpensesCentavos !== 0
  );
}

/** Compares profit with the month before, unless that month had no activity. */
export function describeProfitChange(report: MonthReport): string | undefined {
  const previous = report.previousMonths.at(-1);
  if (!previous || !hasProfitActivity(previous)) {
    return undefined;
  }
  const difference = report.profitCentavos - previous.profitCentavos;
  const month = formatMonth(addMonths(report.month, -1));
  if (difference === 0) {
    return i18n.t('reports:comparison.same', {month});
  }
  return i18n.t(`reports:comparison.${difference > 0 ? 'higher' : 'lower'}`, {
    amount: formatCentavos(Math.abs(difference)),
    month,
  });
}

function getShareLabel({isPayroll, categoryName}: SpendingShare): string {
  return (
    categoryName ??
    i18n.t(isPayroll ? 'reports:profit.pay' : 'reports:spending.noCategory')
  );
}

function formatPercent(part: number, whole: number): string {
  const percent = Math.round((part * 100) / whole);
  return percent === 0 ? '<1%' : `${percent}%`;
}

/** The smallest shares all take the last color. */
export function buildSpendingSlices(report: MonthReport): SpendingSlice[] {
  return report.spending.map((share, index) => ({
    key: share.categoryId ?? (share.isPayroll ? 'payroll' : 'uncategorized'),
    label: getShareLabel(share),
    amountCentavos: share.amountCentavos,
    percentLabel: formatPercent(
      share.amountCentavos,
      report.totalExpensesCentavos,
    ),
    color: chartColors[Math.min(index, chartColors.length - 1)] as string,
    filter: {
      types: [share.isPayroll ? 'payroll' : 'expense'],
      categoryId: share.categoryId ?? undefined,
      isUncategorized: (!share.isPayroll && !share.categoryId) || undefined,
    },
  }));
}

export function buildTrendPoints(report: MonthReport): TrendPoint[] {
  return [...report.previousMonths, report].map(profit => ({
    label: formatMonth(profit.month, 'short'),
    moneyInCentavos: profit.salesCentavos + profit.incomeCentavos,
    moneyOutCentavos: profit.totalExpensesCentavos,
  }));
}

/** A short axis label: "₱500", "₱12.5k", "₱3M". */
export function formatAxisCentavos(centavos: number): string {
  const pesos = centavos / 100;
  if (pesos >= 1_000_000) {
    return `₱${pesos / 1_000_000}M`;
  }
  return pesos >= 1_000 ? `₱${pesos / 1_000}k` : `₱${pesos}`;
}
