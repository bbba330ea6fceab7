import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Column} from '../../../components/atoms/Column';
import {FormTextFieldRow} from '../../../components/molecules/FormTextFieldRow';
import {ListCard} from '../../../components/molecules/ListCard';
import {FormDateField} from '../../../components/organisms/FormDateField';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {
  getLatestEntryDate,
  getPaymentDirection,
  isBetweenAccounts,
  isUnpaidType,
} from '../entryForm';
import {filterSuggestions} from '../suggestions';
import type {EntryForm} from '../useEntryEditorScreen';
import {useSuggestions} from '../useSuggestions';
import {RecurrenceFields} from './RecurrenceFields';
import {SuggestionChips} from './SuggestionChips';

const USER_EDIT = {shouldDirty: true, shouldValidate: true};

/** The note, the name and the dates. */
export function DetailFields({form}: {form: EntryForm}): ReactElement {
  const {t} = useTranslation(['entryEditor', 'bills']);
  const {today} = useCurrentSpace();
  const {control, getValues, setValue} = form;
  const [type, transferKind, note, counterparty, frequency] = useWatch({
    control,
    name: ['type', 'transferKind', 'note', 'counterparty', 'frequency'],
  });
  const {notes, names} = useSuggestions(type);
  const isUnpaid = isUnpaidType(type);
  const nameLabel =
    type === 'transfer'
      ? t(`transfer.${getPaymentDirection({type, transferKind})}.counterparty`)
      : t(`types.${type}.counterparty`);

  function selectNote(selectedNote: string): void {
    setValue('note', selectedNote, USER_EDIT);
    const categoryId = notes.find(
      item => item.note === selectedNote,
    )?.categoryId;
    setValue('categoryId', categoryId ?? getValues('categoryId'));
  }

  return (
    <ListCard>
      <Column>
        <FormTextFieldRow
          control={control}
          name="note"
          icon="text"
          label={t('note')}
          placeholder={t(`types.${type}.notePlaceholder`)}
          autoComplete="off"
          returnKeyType="done"
        />
        <SuggestionChips
          label={t('recentNotes')}
          suggestions={filterSuggestions(
            notes.map(item => item.note),
            note,
          )}
          onSelect={selectNote}
        />
      </Column>
      {isBetweenAccounts({type, transferKind}) ? null : (
        <Column>
          <FormTextFieldRow
            control={control}
            name="counterparty"
            icon="account-outline"
            label={nameLabel}
            placeholder={t('namePlaceholder')}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
          <SuggestionChips
            label={t('recentNames')}
            suggestions={
              counterparty || isUnpaid
                ? filterSuggestions(names, counterparty)
                : []
            }
            onSelect={name => setValue('counterparty', name, USER_EDIT)}
          />
        </Column>
      )}
      {isUnpaid ? (
        <FormDateField
          control={control}
          name="dueDate"
          icon="calendar-clock-outline"
          label={t(frequency ? 'bills:repeat.firstDueDate' : 'dueDate')}
          placeholder={t('noDueDate')}
          today={today}
          isClearable={!frequency}
        />
      ) : null}
      {isUnpaid ? <RecurrenceFields form={form} /> : null}
      <FormDateField
        control={control}
        name="date"
        label={t('date')}
        today={today}
        // The other types accept any date, and then offer a bill or a receivable.
        maxDate={
          isUnpaid || type === 'transfer'
            ? getLatestEntryDate(today)
            : undefined
        }
      />
    </ListCard>
  );
}
