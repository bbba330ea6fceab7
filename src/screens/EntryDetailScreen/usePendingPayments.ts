import {useBillOverview} from '../../hooks/useBillOverview';
import {usePendingEntries} from '../../hooks/usePendingEntries';
import {addPayment, findBill} from '../../store/queue/pendingBills';
import {isUnpaid} from '../../utils/bills';
import {sumCentavos} from '../../utils/money';
import type {DisplayedDetail} from './useEntryDetailScreen';

/** Adds the payments that only this device has to the detail of a bill or receivable. */
export function usePendingPayments(
  detail: DisplayedDetail | undefined,
): DisplayedDetail | undefined {
  const {currentData: overview} = useBillOverview();
  const pendingEntries = usePendingEntries();
  if (!detail || !isUnpaid(detail.entry) || pendingEntries.length === 0) {
    return detail;
  }
  const {entry, linkedEntries} = detail;
  const payments = pendingEntries
    .filter(({parentEntryId}) => parentEntryId === entry.id)
    .filter(({id}) => !linkedEntries.some(linked => linked.id === id))
    .reverse();
  // The overview knows which payments it counts, but holds only the first page of bills.
  const bill =
    (overview && findBill(overview, entry.id)) ??
    addPayment(
      {entry, frequency: null},
      sumCentavos(payments.map(({amountCentavos}) => amountCentavos)),
    );
  const {paidCentavos, status} = bill.entry;
  return {
    ...detail,
    entry: {...entry, paidCentavos, status},
    linkedEntries: [...linkedEntries, ...payments],
  };
}
