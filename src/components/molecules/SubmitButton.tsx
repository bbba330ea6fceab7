import type {ReactElement} from 'react';
import {useFormState, type Control, type FieldValues} from 'react-hook-form';

import {Button, type ButtonProps} from '../atoms/Button';
import {Banner} from './Banner';

/** A form's button with its progress, under the form's `root` error. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  ...buttonProps
}: ButtonProps & {control: Control<Values, unknown, Output>}): ReactElement {
  const {errors, isSubmitting} = useFormState({control});
  const message = errors.root?.message;
  return (
    <>
      {message ? <Banner tone="negative" message={message} /> : null}
      <Button {...buttonProps} loading={isSubmitting} />
    </>
  );
}
