import type {BillType, CategorySummary, EntrySummary} from '../api/generated';
import {i18n} from '../i18n/i18n';
import {countDaysBetween, formatDate, type CalendarDate} from './dates';
import {normalizeSearchText} from './searchText';

export const BILL_TYPES: BillType[] = ['bill', 'receivable'];

/** What a payment settles: one bill or receivable or, with no `billId`, a customer's receivables. */
export interface PaymentTarget {
  type: BillType;
  billId: string | null;
  note: string;
  counterparty: string | null;
  category: CategorySummary | null;
  unpaidCentavos: number;
}

export function getBillType({type}: Pick<EntrySummary, 'type'>): BillType {
  return type === 'bill' ? 'bill' : 'receivable';
}

/** True only for a bill or receivable that can take a payment. */
export function isUnpaid({status}: EntrySummary): boolean {
  return status === 'open' || status === 'partially_paid';
}

export function getUnpaidCentavos(bill: EntrySummary): number {
  return bill.amountCentavos - bill.paidCentavos;
}

/** Equal for names that differ only in case, accents or spacing, as on the server. */
export function buildCustomerKey(name: string): string {
  return normalizeSearchText(name).replace(/ /g, '');
}

export function isOwedBy(entry: EntrySummary, customerName: string): boolean {
  return (
    entry.type === 'receivable' &&
    entry.counterparty !== null &&
    buildCustomerKey(entry.counterparty) === buildCustomerKey(customerName)
  );
}

export function toPaymentTarget(bill: EntrySummary): PaymentTarget {
  return {
    type: getBillType(bill),
    billId: bill.id,
    note: bill.note,
    counterparty: bill.counterparty,
    category: bill.category,
    unpaidCentavos: getUnpaidCentavos(bill),
  };
}

export interface DueStatus {
  label: string;
  tone: 'negative' | 'warning' | 'brand';
}

export function describeDueStatus(
  dueDate: CalendarDate,
  today: CalendarDate,
): DueStatus {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) {
    return {
      label: i18n.t('bills:due.late', {count: -dayCount}),
      tone: 'negative',
    };
  }
  if (dayCount <= 1) {
    const key = dayCount === 0 ? 'today' : 'tomorrow';
    return {label: i18n.t(`bills:due.${key}`), tone: 'warning'};
  }
  const date = formatDate(dueDate, today);
  return {label: i18n.t('bills:due.onDate', {date}), tone: 'brand'};
}
