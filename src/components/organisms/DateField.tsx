import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatDateWithDay, type CalendarDate} from '../../utils/dates';
import type {IconName} from '../atoms/Icon';
import {FieldRow} from '../molecules/FieldRow';
import {MonthCalendar, type MonthCalendarProps} from './MonthCalendar';
import {Sheet} from './Sheet';

export interface DateFieldProps extends Omit<MonthCalendarProps, 'onSelect'> {
  label: string;
  onChange: (date: CalendarDate) => void;
  /** Makes the date optional by showing a clear button. */
  onClear?: () => void;
  placeholder?: string;
  icon?: IconName;
  error?: string;
}

/** A ListCard row that opens a calendar. */
export function DateField({
  label,
  onChange,
  onClear,
  placeholder,
  icon = 'calendar-blank-outline',
  error,
  ...calendarProps
}: DateFieldProps): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {value, today} = calendarProps;
  return (
    <>
      <FieldRow
        icon={icon}
        label={label}
        value={value && formatDateWithDay(value, today)}
        placeholder={placeholder ?? t('dates.none')}
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={onClear}
      />
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <MonthCalendar
          {...calendarProps}
          onSelect={date => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      </Sheet>
    </>
  );
}
