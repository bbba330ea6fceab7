import type {ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';

import type {FormFieldProps} from '../../hooks/useTextController';
import {DateField, type DateFieldProps} from './DateField';

interface DateOptions extends Omit<
  DateFieldProps,
  'value' | 'onChange' | 'onClear' | 'error'
> {
  /** Lets the user set the field to null. */
  isClearable?: boolean;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable,
  ...dateProps
}: FormFieldProps<Values, Output> & DateOptions): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <DateField
      {...dateProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onClear={isClearable ? () => field.onChange(null) : undefined}
    />
  );
}
