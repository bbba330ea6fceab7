import {useState, type ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {FormFieldProps} from '../../hooks/useTextController';
import {Avatar} from '../atoms/Avatar';
import {FieldRow} from '../molecules/FieldRow';
import {
  PersonPickerSheet,
  type PersonPickerSheetProps,
} from './PersonPickerSheet';

interface PersonOptions extends Pick<
  PersonPickerSheetProps,
  'people' | 'onAddPerson'
> {
  label: string;
}

/** A ListCard row that opens the person picker. The field holds a person id, or null. */
export function FormPersonField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  people,
  onAddPerson,
}: FormFieldProps<Values, Output> & PersonOptions): ReactElement {
  const {t} = useTranslation('personPicker');
  const {field, fieldState} = useController({control, name});
  const [isOpen, setIsOpen] = useState(false);
  const person = people.find(({id}) => id === field.value);
  return (
    <>
      <FieldRow
        label={label}
        value={person?.name}
        placeholder={t('choose')}
        error={fieldState.error?.message}
        icon={person ? undefined : 'account-outline'}
        leading={
          person && <Avatar name={person.name} photoUrl={person.photoUrl} />
        }
        onPress={() => setIsOpen(true)}
      />
      <PersonPickerSheet
        visible={isOpen}
        title={label}
        people={people}
        selectedId={field.value}
        onSelect={({id}) => field.onChange(id)}
        onAddPerson={onAddPerson}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
