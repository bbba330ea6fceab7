import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ListedBill} from '../../store/queue/pendingBills';
import {
  describeDueStatus,
  getUnpaidCentavos,
  isUnpaid,
} from '../../utils/bills';
import {formatDate, type CalendarDate} from '../../utils/dates';
import {findEntryBadge, getEntryIcon, isVoided} from '../../utils/entryTypes';
import {formatCentavos} from '../../utils/money';
import {Amount} from '../atoms/Amount';
import {Badge} from '../atoms/Badge';
import {Text} from '../atoms/Text';
import {ListRow} from '../molecules/ListRow';

interface BillRowProps {
  bill: ListedBill;
  today: CalendarDate;
  /** Shows the entry's date in place of the name, for a list of one customer. */
  showsDate?: boolean;
}

/** A bill or receivable with what is unpaid of it, or how it was closed. Opens its detail. */
export function BillRow({
  bill: {entry, frequency},
  today,
  showsDate,
}: BillRowProps): ReactElement {
  const {t} = useTranslation('bills');
  const navigation = useNavigation();
  const isOpen = isUnpaid(entry);
  const dueStatus =
    isOpen && entry.dueDate
      ? describeDueStatus(entry.dueDate, today)
      : undefined;
  const badge = entry.isPending || !isOpen ? findEntryBadge(entry) : undefined;
  const date = formatDate(entry.date, today);
  const hasDate = showsDate || !isOpen;
  const subtitleParts = [
    hasDate && date,
    // A bare date on an unpaid bill would read as its due date.
    !hasDate &&
      !dueStatus &&
      !entry.counterparty &&
      t('customers.since', {date}),
    dueStatus?.label,
    !showsDate && entry.counterparty,
    isOpen && frequency && t(`frequencies.${frequency}`),
  ];
  return (
    <ListRow
      icon={getEntryIcon(entry)}
      iconTone={isOpen ? dueStatus?.tone : 'neutral'}
      title={entry.note}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      subtitleColor={dueStatus?.tone === 'negative' ? 'negative' : undefined}
      trailing={
        <>
          <Amount
            centavos={isOpen ? getUnpaidCentavos(entry) : entry.amountCentavos}
            struck={isVoided(entry)}
          />
          {entry.status === 'partially_paid' ? (
            <Text variant="caption" color="textMuted" align="right">
              {t('ofTotal', {amount: formatCentavos(entry.amountCentavos)})}
            </Text>
          ) : null}
          {badge ? <Badge {...badge} /> : null}
        </>
      }
      onPress={() =>
        navigation.dispatch(
          StackActions.push('EntryDetail', {entryId: entry.id, summary: entry}),
        )
      }
    />
  );
}
