import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {FormFieldProps} from '../../hooks/useTextController';
import type {CalendarDate} from '../../utils/dates';
import {FormDateField} from './FormDateField';

/** A ListCard row for the optional last date of a repeating bill or receivable. */
export function EndDateField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & {today: CalendarDate},
): ReactElement {
  const {t} = useTranslation('bills');
  return (
    <FormDateField
      {...props}
      icon="calendar-end-outline"
      label={t('repeat.endDate')}
      placeholder={t('repeat.noEndDate')}
      isClearable
    />
  );
}
