import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

/** Names one field of a react-hook-form form. */
export interface FormFieldProps<Values extends FieldValues, Output = Values> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export interface TextControllerProps {
  ref: RefCallBack;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/** Returns the props that bind a text input to a string field of a form. */
export function useTextController<Values extends FieldValues, Output>(
  formField: FormFieldProps<Values, Output>,
): TextControllerProps {
  const {field, fieldState} = useController(formField);
  return {
    ref: field.ref,
    value: field.value,
    error: fieldState.error?.message,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
  };
}
