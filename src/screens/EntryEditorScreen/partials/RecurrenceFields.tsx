import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import type {Frequency} from '../../../api/generated';
import {DividedList} from '../../../components/molecules/ListCard';
import {EndDateField} from '../../../components/organisms/EndDateField';
import {RepeatField} from '../../../components/organisms/RepeatField';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {alignDueDate} from '../../../utils/recurrence';
import type {EntryForm} from '../useEntryEditorScreen';

export function RecurrenceFields({form}: {form: EntryForm}): ReactElement {
  const {today} = useCurrentSpace();
  const {control, getValues, setValue} = form;
  const frequency = useWatch({control, name: 'frequency'});

  // The schedule counts from the due date, so choosing a frequency supplies a valid one.
  function changeFrequency(nextFrequency: Frequency): void {
    setValue('frequency', nextFrequency);
    setValue(
      'dueDate',
      alignDueDate(getValues('dueDate') ?? today, nextFrequency),
      {
        shouldDirty: true,
        shouldValidate: true,
      },
    );
  }

  function clearFrequency(): void {
    setValue('frequency', null);
    form.clearErrors('dueDate');
  }

  return (
    <DividedList>
      <RepeatField
        value={frequency}
        onChange={changeFrequency}
        onClear={clearFrequency}
      />
      {frequency ? (
        <EndDateField control={control} name="endDate" today={today} />
      ) : null}
    </DividedList>
  );
}
