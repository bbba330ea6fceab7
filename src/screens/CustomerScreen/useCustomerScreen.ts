import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useListBillsQuery} from '../../api/generated';
import type {QueryResult} from '../../components/organisms/QueryState';
import {showSnackbar} from '../../components/organisms/Snackbar';
import {useBillOverview} from '../../hooks/useBillOverview';
import {useCurrentPerson} from '../../hooks/useCurrentPerson';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useOperations} from '../../hooks/useOperations';
import {useServices} from '../../services/ServicesContext';
import {
  applyPendingToBills,
  findCustomer,
  listCustomerDebts,
} from '../../store/queue/pendingBills';
import {getUnpaidCentavos} from '../../utils/bills';
import {sumCentavos} from '../../utils/money';
import {buildReminder, type CustomerBalance} from './reminder';

/** As many as one payment can settle. */
const MAX_DEBT_COUNT = 200;

interface CustomerScreenState {
  query: QueryResult<CustomerBalance>;
  recordPayment: (balance: CustomerBalance) => void;
  addReceivable: () => void;
  shareReminder: (balance: CustomerBalance) => Promise<void>;
}

function useCustomerBalance(name: string): QueryResult<CustomerBalance> {
  const {spaceId} = useCurrentSpace();
  const operations = useOperations(spaceId);
  const author = useCurrentPerson();
  const {currentData: overview} = useBillOverview();
  const {
    currentData: list,
    error,
    isFetching,
    refetch,
  } = useListBillsQuery({
    spaceId,
    type: 'receivable',
    customerName: name,
    limit: MAX_DEBT_COUNT,
  });

  function buildBalance(): CustomerBalance | undefined {
    // The overview is always current and available offline, so it wins when it has every receivable.
    const bills =
      list && overview?.receivable.hasMore !== false
        ? applyPendingToBills(
            {...list, hasOldestDebts: true},
            operations,
            author,
          )
        : overview?.receivable.bills;
    if (!bills) {
      return undefined;
    }
    const debts = listCustomerDebts(bills, name);
    const unpaidCentavos =
      (overview && findCustomer(overview, name)?.unpaidCentavos) ??
      sumCentavos(debts.map(({entry}) => getUnpaidCentavos(entry)));
    return {name, unpaidCentavos, debts};
  }

  return {currentData: buildBalance(), error, isFetching, refetch};
}

export function useCustomerScreen(name: string): CustomerScreenState {
  const {t} = useTranslation('bills');
  const navigation = useNavigation();
  const {fileSharer} = useServices();
  const {space, isGroup, today} = useCurrentSpace();
  const sender = useCurrentPerson();

  function recordPayment({unpaidCentavos}: CustomerBalance): void {
    navigation.navigate('PaymentEditor', {
      target: {
        type: 'receivable',
        billId: null,
        note: t('customers.paymentNote', {name}),
        counterparty: name,
        category: null,
        unpaidCentavos,
      },
    });
  }

  async function shareReminder(balance: CustomerBalance): Promise<void> {
    try {
      await fileSharer.shareText({
        title: t('reminder.title'),
        text: buildReminder(balance, isGroup ? space.name : sender.name, today),
      });
    } catch {
      showSnackbar({message: t('reminder.failed')});
    }
  }

  return {
    query: useCustomerBalance(name),
    recordPayment,
    addReceivable: () =>
      navigation.navigate('EntryEditor', {
        type: 'receivable',
        prefill: {counterparty: name},
      }),
    shareReminder,
  };
}
