import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetMonthReportQuery, type MonthReport} from '../../api/generated';
import type {QueryResult} from '../../components/organisms/QueryState';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {
  useShareDownload,
  type ShareDownload,
} from '../../hooks/useShareDownload';
import {getMonth, getMonthRange, type CalendarMonth} from '../../utils/dates';
import {getSpaceName} from '../../utils/spaces';
import type {EntryFilters} from '../EntriesScreen/filters';

interface ReportsScreenModel {
  month: CalendarMonth;
  currentMonth: CalendarMonth;
  selectMonth: (month: CalendarMonth) => void;
  query: QueryResult<MonthReport>;
  download: ShareDownload;
  shareMonth: (format: 'pdf' | 'xlsx') => void;
  openEntries: (filter: EntryFilters) => void;
}

export function useReportsScreen(): ReportsScreenModel {
  const {i18n} = useTranslation();
  const navigation = useNavigation();
  const {space, spaceId, today} = useCurrentSpace();
  const [selectedMonth, selectMonth] = useState<CalendarMonth>();
  const currentMonth = getMonth(today);
  const month = selectedMonth ?? currentMonth;
  const query = useGetMonthReportQuery({spaceId, month});
  const download = useShareDownload();

  return {
    month,
    currentMonth,
    selectMonth,
    query,
    download,
    shareMonth: format =>
      download.share({
        path: `/spaces/${spaceId}/reports/${format}?month=${month}&language=${i18n.language}`,
        baseName: `${getSpaceName(space)} ${month}`,
        format,
      }),
    openEntries: filter =>
      navigation.navigate('Entries', {...filter, ...getMonthRange(month)}),
  };
}
