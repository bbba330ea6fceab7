import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {addMonths, formatMonth, type CalendarMonth} from '../../utils/dates';
import {IconButton} from '../atoms/IconButton';
import {Row} from '../atoms/Row';
import {Text} from '../atoms/Text';

export interface MonthStepperProps {
  month: CalendarMonth;
  onChange: (month: CalendarMonth) => void;
  minMonth?: CalendarMonth;
  maxMonth?: CalendarMonth;
}

export function MonthStepper({
  month,
  onChange,
  minMonth,
  maxMonth,
}: MonthStepperProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={t('dates.previousMonth')}
        disabled={minMonth !== undefined && month <= minMonth}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text fill aria-live="polite" variant="button" align="center">
        {formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={t('dates.nextMonth')}
        disabled={maxMonth !== undefined && month >= maxMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
