import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {LoanPair} from '../../../api/generated';
import {Column} from '../../../components/atoms/Column';
import {Banner} from '../../../components/molecules/Banner';
import {DividedList} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {BalanceCountSheet} from '../../../components/organisms/BalanceCountSheet';
import {DateField} from '../../../components/organisms/DateField';
import {Sheet} from '../../../components/organisms/Sheet';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useReverseEntry} from '../../../hooks/useReverseEntry';
import {isVoided} from '../../../utils/entryTypes';
import {getPartyIds, hasParties, listDebts} from '../../../utils/loanPairs';
import {describeItemSummary, type HistoryItem} from '../mappers';
import {useDueDateEditor} from '../useDueDateEditor';

interface LoanItemSheetProps {
  visible: boolean;
  pair: LoanPair;
  item: HistoryItem;
  onClose: () => void;
}

/** What the user may do with one loan or repayment. */
export function LoanItemSheet({
  visible,
  pair,
  item,
  onClose,
}: LoanItemSheetProps): ReactElement {
  const {t} = useTranslation('loans');
  const navigation = useNavigation();
  const {canManage, today} = useCurrentSpace();
  const {entry, outstandingCentavos} = item;
  const {saveDueDate, errorMessage, clearError} = useDueDateEditor(
    entry,
    onClose,
  );
  const {reverseEntry, balanceCountSheet} = useReverseEntry();
  const debt = listDebts(pair).find(candidate =>
    hasParties(candidate, getPartyIds(entry)),
  );

  function closeThen(action: () => unknown): () => void {
    return () => {
      onClose();
      action();
    };
  }

  return (
    <>
      <Sheet
        visible={visible}
        title={entry.note}
        message={describeItemSummary(item, today)}
        onClose={onClose}
        onHidden={clearError}>
        {errorMessage ? (
          <Banner tone="negative" message={errorMessage} />
        ) : null}
        <Column>
          <DividedList>
            {outstandingCentavos > 0 && debt?.canActAsLender ? (
              <DateField
                icon="calendar-clock-outline"
                label={t('person.dueDate')}
                placeholder={t('due.none')}
                value={entry.dueDate}
                today={today}
                minDate={entry.date}
                onChange={saveDueDate}
                onClear={() => saveDueDate(null)}
              />
            ) : null}
            <ListRow
              icon="text-box-outline"
              title={t('person.details')}
              onPress={closeThen(() =>
                navigation.navigate('EntryDetail', {
                  entryId: entry.id,
                  summary: entry,
                }),
              )}
            />
            {canManage && !isVoided(entry) && !entry.isPending ? (
              <ListRow
                icon="undo-variant"
                iconTone="negative"
                title={t('person.reverse')}
                subtitle={t('person.reverseHint')}
                onPress={closeThen(() => reverseEntry(entry))}
              />
            ) : null}
          </DividedList>
        </Column>
      </Sheet>
      {balanceCountSheet ? <BalanceCountSheet {...balanceCountSheet} /> : null}
    </>
  );
}
