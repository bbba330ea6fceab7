import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';

import {
  useTextController,
  type FormFieldProps,
} from '../../hooks/useTextController';
import {TextFieldRow, type TextFieldRowProps} from './TextFieldRow';

export function FormTextFieldRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormFieldProps<Values, Output> & TextFieldRowProps): ReactElement {
  return <TextFieldRow {...rowProps} {...useTextController({control, name})} />;
}
