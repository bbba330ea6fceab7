import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/molecules/Banner';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {formatDate, type CalendarDate} from '../../../utils/dates';

/** The missed pay days that wait for the one on the card. */
export function LaterPayDates({
  dates,
}: {
  dates: CalendarDate[];
}): ReactElement | null {
  const {t} = useTranslation('pay');
  const {today} = useCurrentSpace();
  if (dates.length === 0) {
    return null;
  }
  const dateList = dates.map(date => formatDate(date, today)).join(' · ');
  return (
    <Banner
      tone="warning"
      icon="calendar-clock-outline"
      message={t('card.laterDates', {dates: dateList})}
    />
  );
}
