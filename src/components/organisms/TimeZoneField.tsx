import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {TimeZoneOption} from '../../api/generated';
import {
  formatTimeZoneCity,
  formatTimeZoneDetails,
  searchTimeZones,
} from '../../utils/timeZones';
import {Text} from '../atoms/Text';
import {FieldRow} from '../molecules/FieldRow';
import {SearchField} from '../molecules/SearchField';
import {OptionSheet} from './OptionSheet';
import {QueryState, type QueryResult} from './QueryState';

interface TimeZoneFieldProps {
  /** An IANA name. */
  value: string;
  onChange: (name: string) => void;
  /** Says what the time zone affects. */
  hint: string;
  /** The result of `useListTimeZonesQuery`. */
  query: QueryResult<TimeZoneOption[]>;
}

/** A ListCard row that opens a searchable list of time zones. */
export function TimeZoneField({
  value,
  onChange,
  hint,
  query,
}: TimeZoneFieldProps): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const options = searchTimeZones(
    query.currentData ?? [],
    searchText,
    value,
  ).map(option => ({
    value: option.name,
    label: formatTimeZoneCity(option.name),
    subtitle: formatTimeZoneDetails(option),
  }));
  return (
    <>
      <FieldRow
        icon="earth"
        label={t('timeZone.label')}
        value={formatTimeZoneCity(value)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('timeZone.label')}
        message={hint}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
        onHidden={() => setSearchText('')}>
        <SearchField
          placeholder={t('timeZone.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <QueryState query={query}>
          {() =>
            options.length > 0 ? null : (
              <Text color="textMuted" align="center">
                {t('common:noMatches')}
              </Text>
            )
          }
        </QueryState>
      </OptionSheet>
    </>
  );
}
