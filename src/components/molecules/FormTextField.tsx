import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';

import {
  useTextController,
  type FormFieldProps,
} from '../../hooks/useTextController';
import {TextField, type TextFieldProps} from './TextField';

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output> & TextFieldProps): ReactElement {
  return <TextField {...fieldProps} {...useTextController({control, name})} />;
}
