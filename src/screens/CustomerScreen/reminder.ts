import {i18n} from '../../i18n/i18n';
import type {ListedBill} from '../../store/queue/pendingBills';
import {getUnpaidCentavos} from '../../utils/bills';
import {formatDate, type CalendarDate} from '../../utils/dates';
import {formatCentavos, sumCentavos} from '../../utils/money';

const MAX_ITEM_COUNT = 20;

export interface CustomerBalance {
  name: string;
  unpaidCentavos: number;
  /** Oldest first. Offline, they can be only part of the total. */
  debts: ListedBill[];
}

/** The message for the customer. Its items always add up to its total. */
export function buildReminder(
  {name, unpaidCentavos, debts}: CustomerBalance,
  senderName: string,
  today: CalendarDate,
): string {
  const entries = debts.slice(0, MAX_ITEM_COUNT).map(({entry}) => entry);
  const items = entries.map(entry => ({
    label: `${formatDate(entry.date, today)}, ${entry.note}`,
    centavos: getUnpaidCentavos(entry),
  }));
  const otherCentavos =
    unpaidCentavos - sumCentavos(items.map(({centavos}) => centavos));
  if (items.length > 0 && otherCentavos > 0) {
    items.push({
      label: i18n.t('bills:reminder.otherItems'),
      centavos: otherCentavos,
    });
  }
  return [
    i18n.t('bills:reminder.opening', {
      name,
      senderName,
      amount: formatCentavos(unpaidCentavos),
    }),
    items
      .map(({label, centavos}) => `• ${label}: ${formatCentavos(centavos)}`)
      .join('\n'),
    i18n.t('bills:reminder.closing'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
