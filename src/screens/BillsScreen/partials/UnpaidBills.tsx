import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {BillType} from '../../../api/generated';
import {Button} from '../../../components/atoms/Button';
import {EmptyState} from '../../../components/molecules/EmptyState';
import {ListCard} from '../../../components/molecules/ListCard';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {BillRow} from '../../../components/organisms/BillRow';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import type {BillSide} from '../../../store/queue/pendingBills';
import {isUnpaid} from '../../../utils/bills';
import {groupByDueDate} from '../../../utils/billSections';
import {ENTRY_TYPE_ICONS} from '../../../utils/entryTypes';
import {OverdueBill} from './OverdueBill';

interface UnpaidBillsProps {
  type: BillType;
  side: BillSide;
}

export function UnpaidBills({type, side}: UnpaidBillsProps): ReactElement {
  const {t} = useTranslation('bills');
  const navigation = useNavigation();
  const {canAdd, today} = useCurrentSpace();
  const sections = groupByDueDate(
    side.bills.filter(({entry}) => isUnpaid(entry)),
    today,
  );
  const addAction = canAdd
    ? {
        label: t(`types.${type}.add`),
        onPress: () => navigation.navigate('EntryEditor', {type}),
      }
    : undefined;

  if (sections.length === 0 && !side.hasMore) {
    return (
      <EmptyState
        icon={ENTRY_TYPE_ICONS[type]}
        sideIcons={['calendar-clock-outline', 'cash-check']}
        title={t(`types.${type}.emptyTitle`)}
        message={t(
          canAdd ? `types.${type}.emptyMessage` : 'emptyViewerMessage',
        )}
        action={addAction}
      />
    );
  }
  return (
    <>
      {sections.map(({key, title, data}, index) => (
        <Fragment key={key}>
          <SectionHeader
            title={title}
            action={index === 0 ? addAction : undefined}
          />
          <ListCard>
            {data.map(bill =>
              key === 'overdue' ? (
                <OverdueBill key={bill.entry.id} bill={bill} />
              ) : (
                <BillRow key={bill.entry.id} bill={bill} today={today} />
              ),
            )}
          </ListCard>
        </Fragment>
      ))}
      {side.hasMore ? (
        <Button
          variant="secondary"
          label={t(`types.${type}.seeAll`)}
          onPress={() =>
            navigation.navigate('BillList', {type, isClosed: false})
          }
        />
      ) : null}
    </>
  );
}
