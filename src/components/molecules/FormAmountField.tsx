import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';

import type {FormFieldProps} from '../../hooks/useTextController';
import {AMOUNT_INPUT_PROPS} from './amountInputProps';
import {FormTextField} from './FormTextField';
import type {TextFieldProps} from './TextField';

/** An outlined peso field. The form holds its text; `amountSchema` yields centavos. */
export function FormAmountField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & TextFieldProps,
): ReactElement {
  return (
    <FormTextField icon="currency-php" {...AMOUNT_INPUT_PROPS} {...props} />
  );
}
