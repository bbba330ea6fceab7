import {useState} from 'react';
import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';

import {getErrorMessage} from '../api/errors';
import {isRequestError, type RequestError} from '../api/requestError';

export interface FormRefusalOptions<Values extends FieldValues, Output> {
  form?: UseFormReturn<Values, unknown, Output>;
  /** The field at which to show each problem code. */
  errorFields?: Partial<Record<RequestError['code'], FieldPath<Values>>>;
}

export interface FormRefusal {
  /** A refusal that belongs to no field. */
  errorMessage: string | null;
  showRefusal: (error: unknown) => void;
  clearRefusal: () => void;
}

/** The form fields that stand for the request fields which a problem can name. */
const FORM_FIELDS: Record<string, string | undefined> = {
  amountCentavos: 'amount',
  counterparty: 'counterparty',
  date: 'date',
  dueDate: 'dueDate',
  note: 'note',
};

/** Shows a failed request at its field where the form has one, and as a message otherwise. */
export function useFormRefusal<Values extends FieldValues, Output>({
  form,
  errorFields,
}: FormRefusalOptions<Values, Output>): FormRefusal {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function findField(error: RequestError): FieldPath<Values> | undefined {
    const namedField =
      'field' in error && error.field ? FORM_FIELDS[error.field] : undefined;
    const isInForm =
      namedField !== undefined && namedField in (form?.getValues() ?? {});
    return (
      errorFields?.[error.code] ??
      (isInForm ? (namedField as FieldPath<Values>) : undefined)
    );
  }

  function showRefusal(error: unknown): void {
    const message = getErrorMessage(error);
    const field = isRequestError(error) ? findField(error) : undefined;
    if (form && field) {
      form.setError(field, {message}, {shouldFocus: true});
    } else {
      setErrorMessage(message);
    }
  }

  return {errorMessage, showRefusal, clearRefusal: () => setErrorMessage(null)};
}
