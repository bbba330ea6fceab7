import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useListCategoriesQuery,
  useListRepeatingBillsQuery,
  type BillType,
  type RepeatingBill,
} from '../../api/generated';
import {Amount} from '../../components/atoms/Amount';
import type {ButtonProps} from '../../components/atoms/Button';
import type {IconName} from '../../components/atoms/Icon';
import {Text} from '../../components/atoms/Text';
import {EmptyState} from '../../components/molecules/EmptyState';
import {ListCard} from '../../components/molecules/ListCard';
import {ListRow} from '../../components/molecules/ListRow';
import {SectionHeader} from '../../components/molecules/SectionHeader';
import {QueryState} from '../../components/organisms/QueryState';
import {StackScreen} from '../../components/templates/StackScreen';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import type {RootScreenProps} from '../../navigation/rootStack';
import {BILL_TYPES} from '../../utils/bills';
import {formatDate} from '../../utils/dates';
import {ENTRY_TYPE_ICONS} from '../../utils/entryTypes';

export function RepeatingBillsScreen({
  navigation,
}: RootScreenProps<'RepeatingBills'>): ReactElement {
  const {t} = useTranslation('bills');
  const {spaceId, canAdd, today} = useCurrentSpace();
  const query = useListRepeatingBillsQuery({spaceId});
  const {currentData: categories = []} = useListCategoriesQuery({spaceId});

  function buildAddAction(
    type: BillType,
    label: string,
  ): ButtonProps | undefined {
    const prefill = {frequency: 'monthly', dueDate: today} as const;
    return canAdd
      ? {
          label,
          onPress: () => navigation.navigate('EntryEditor', {type, prefill}),
        }
      : undefined;
  }

  function renderRow(bill: RepeatingBill): ReactElement {
    const {frequency, endDate} = bill.recurrence;
    const icon = categories.find(({id}) => id === bill.categoryId)?.icon as
      IconName | undefined;
    const subtitleParts = [
      t(`frequencies.${frequency}`),
      t('repeating.next', {date: formatDate(bill.nextDueDate, today)}),
      endDate && t('repeating.until', {date: formatDate(endDate, today)}),
    ];
    return (
      <ListRow
        key={bill.id}
        icon={icon ?? ENTRY_TYPE_ICONS[bill.type]}
        title={[bill.note, bill.counterparty].filter(Boolean).join(' · ')}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        trailing={<Amount centavos={bill.amountCentavos} />}
        onPress={
          bill.canEdit
            ? () => navigation.navigate('RepeatingBillEditor', {bill})
            : undefined
        }
      />
    );
  }

  function renderBills(bills: RepeatingBill[]): ReactElement {
    if (bills.length === 0) {
      return (
        <EmptyState
          icon="autorenew"
          sideIcons={['home-outline', 'lightning-bolt-outline']}
          title={t('repeating.emptyTitle')}
          message={t(canAdd ? 'repeating.emptyMessage' : 'emptyViewerMessage')}
          action={buildAddAction('bill', t('repeating.add'))}
        />
      );
    }
    const types = BILL_TYPES.filter(type =>
      bills.some(bill => bill.type === type),
    );
    return (
      <>
        {types.map(type => (
          <Fragment key={type}>
            <SectionHeader
              title={t(`types.${type}.plural`)}
              action={buildAddAction(type, t(`types.${type}.add`))}
            />
            <ListCard>
              {bills.filter(bill => bill.type === type).map(renderRow)}
            </ListCard>
          </Fragment>
        ))}
        <Text variant="caption" color="textMuted" align="center">
          {t('repeating.hint')}
        </Text>
      </>
    );
  }

  return (
    <StackScreen title={t('repeating.title')} onRefresh={query.refetch}>
      <QueryState query={query}>{renderBills}</QueryState>
    </StackScreen>
  );
}
