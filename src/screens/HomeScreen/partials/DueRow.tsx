import {CommonActions, useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {DueSummary} from '../../../api/generated';
import {Column} from '../../../components/atoms/Column';
import type {IconName} from '../../../components/atoms/Icon';
import {Banner} from '../../../components/molecules/Banner';
import {DividedList} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {Sheet} from '../../../components/organisms/Sheet';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import type {AppRoute} from '../../../navigation/appRoute';
import {describeDueStatus} from '../../../utils/bills';
import {ENTRY_TYPE_ICONS} from '../../../utils/entryTypes';

const DUE_KINDS: {kind: keyof DueSummary; icon: IconName; route: AppRoute}[] = [
  {
    kind: 'bills',
    icon: ENTRY_TYPE_ICONS.bill,
    route: {name: 'Tabs', params: {screen: 'Bills', params: {type: 'bill'}}},
  },
  {
    kind: 'receivables',
    icon: ENTRY_TYPE_ICONS.receivable,
    route: {
      name: 'Tabs',
      params: {screen: 'Bills', params: {type: 'receivable'}},
    },
  },
  {
    kind: 'loans',
    icon: ENTRY_TYPE_ICONS.loan,
    route: {name: 'Tabs', params: {screen: 'Loans'}},
  },
  {kind: 'payDays', icon: ENTRY_TYPE_ICONS.payroll, route: {name: 'TeamPay'}},
];

/** Opens the only kind of thing that is due, or a sheet that lists the kinds. */
export function DueRow({due}: {due: DueSummary}): ReactElement | null {
  const {t} = useTranslation('bills');
  const navigation = useNavigation();
  const {today} = useCurrentSpace();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const items = DUE_KINDS.flatMap(({kind, icon, route}) => {
    const item = due[kind];
    return item
      ? {...item, icon, route, label: t(`home.${kind}`, {count: item.count})}
      : [];
  });
  if (items.length === 0) {
    return null;
  }

  function openRoute({name, params}: AppRoute): void {
    setIsSheetOpen(false);
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  const isOverdue = items.some(({earliestDate}) => earliestDate < today);
  return (
    <>
      <Banner
        tone={isOverdue ? 'negative' : 'warning'}
        icon="calendar-alert-outline"
        message={t(isOverdue ? 'home.dueNow' : 'home.dueToday', {
          items: items.map(({label}) => label).join(', '),
        })}
        onPress={() =>
          items.length === 1 ? openRoute(items[0].route) : setIsSheetOpen(true)
        }
      />
      <Sheet
        visible={isSheetOpen}
        title={t('home.title')}
        onClose={() => setIsSheetOpen(false)}>
        <Column>
          <DividedList>
            {items.map(({icon, route, label, count, earliestDate}) => {
              const status = describeDueStatus(earliestDate, today);
              const isRange = count > 1 && earliestDate < today;
              return (
                <ListRow
                  key={label}
                  icon={icon}
                  iconTone={status.tone}
                  title={label}
                  subtitle={
                    isRange
                      ? t('home.oldest', {status: status.label})
                      : status.label
                  }
                  onPress={() => openRoute(route)}
                />
              );
            })}
          </DividedList>
        </Column>
      </Sheet>
    </>
  );
}
