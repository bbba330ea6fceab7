import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';

import {radii, sizes} from '../../constants/dimensions';
import {useTheme} from '../../hooks/useTheme';
import {
  addDays,
  formatDate,
  formatWeekday,
  getMonth,
  type CalendarDate,
} from '../../utils/dates';
import {Column} from '../atoms/Column';
import {Row} from '../atoms/Row';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';
import {MonthStepper} from '../molecules/MonthStepper';

const REFERENCE_SUNDAY = '2023-01-01';
const WEEK = Array.from({length: 7}, (_, index) =>
  addDays(REFERENCE_SUNDAY, index),
);

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

function WeekdayHeader(): ReactElement {
  return (
    <Row aria-hidden style={styles.weekdays}>
      {WEEK.map(date => (
        <Text key={date} fill variant="label" color="textMuted" align="center">
          {formatWeekday(date, 'short')}
        </Text>
      ))}
    </Row>
  );
}

interface DayCellProps {
  date?: DateData;
  marking?: {selected?: boolean; today?: boolean};
  state?: string;
  onPress?: (date?: DateData) => void;
}

function DayCell({date, marking, state, onPress}: DayCellProps): ReactElement {
  const {colors} = useTheme();
  const isSelected = marking?.selected === true;
  return (
    <Touchable
      aria-label={date && formatDate(date.dateString)}
      aria-selected={isSelected}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        marking?.today && {backgroundColor: colors.brandSoft},
        isSelected && {backgroundColor: colors.selected},
      ]}>
      <Text variant="bodyStrong" color={isSelected ? 'onSelected' : 'text'}>
        {date?.day}
      </Text>
    </Touchable>
  );
}

export interface MonthCalendarProps {
  value: CalendarDate | null;
  /** Today in the space's time zone. */
  today: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function MonthCalendar({
  value,
  today,
  minDate,
  maxDate,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const [month, setMonth] = useState(getMonth(value ?? today));
  return (
    <Column>
      <MonthStepper
        month={month}
        onChange={setMonth}
        minMonth={minDate && getMonth(minDate)}
        maxMonth={maxDate && getMonth(maxDate)}
      />
      <Calendar
        initialDate={`${month}-01`}
        minDate={minDate}
        maxDate={maxDate}
        hideExtraDays
        markedDates={{
          [today]: {today: true},
          ...(value && {[value]: {selected: true}}),
        }}
        onDayPress={day => onSelect(day.dateString)}
        customHeader={WeekdayHeader}
        dayComponent={DayCell}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </Column>
  );
}

const WEEKDAY_HEADER_HEIGHT = 28;
const MAX_WEEK_COUNT = 6;

const styles = StyleSheet.create({
  // A fixed height keeps the month arrows in place between months.
  calendar: {
    minHeight: WEEKDAY_HEADER_HEIGHT + MAX_WEEK_COUNT * sizes.touchTarget,
    paddingLeft: 0,
    paddingRight: 0,
  },
  weekdays: {minHeight: WEEKDAY_HEADER_HEIGHT},
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
