import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../components/atoms/Chip';
import {IconButton} from '../../components/atoms/IconButton';
import {ChipRow} from '../../components/molecules/ChipRow';
import {EmptyState} from '../../components/molecules/EmptyState';
import {SearchField} from '../../components/molecules/SearchField';
import {EntryRow} from '../../components/organisms/EntryRow';
import {
  PagedList,
  type PagedSection,
} from '../../components/organisms/PagedList';
import {StackScreen} from '../../components/templates/StackScreen';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import type {RootScreenProps} from '../../navigation/rootStack';
import type {ListedEntry} from '../../store/queue/pendingEntries';
import {formatDateWithDay} from '../../utils/dates';
import {listActiveFilters} from './mappers';
import {DayTotals} from './partials/DayTotals';
import {FilterSheet} from './partials/FilterSheet';
import {TotalsCard} from './partials/TotalsCard';
import {useEntriesScreen} from './useEntriesScreen';

export function EntriesScreen({
  route,
  navigation,
}: RootScreenProps<'Entries'>): ReactElement {
  const {t} = useTranslation(['history', 'common', 'home']);
  const {today, isGroup, canAdd} = useCurrentSpace();
  const model = useEntriesScreen(route.params ?? {});
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const activeFilters = listActiveFilters(model.filters, model.choices, today);

  const sections: PagedSection<ListedEntry>[] = [
    {key: 'pending', title: t('common:pending'), data: model.pendingEntries},
    {key: 'recent', title: t('home:latestEntries'), data: model.recentEntries},
    ...model.days.map(day => ({
      key: day.date,
      title: formatDateWithDay(day.date, today),
      trailing: <DayTotals day={day} />,
      data: day.entries,
    })),
  ];

  function clearFilters(): void {
    model.setFilters({});
    model.setSearchText('');
  }

  const emptyState =
    activeFilters.length > 0 || model.searchText ? (
      <EmptyState
        icon="magnify"
        title={t('noMatches.title')}
        message={t('noMatches.message')}
        action={{
          label: t('noMatches.action'),
          variant: 'secondary',
          onPress: clearFilters,
        }}
      />
    ) : (
      <EmptyState
        icon="format-list-bulleted"
        title={t('empty.title')}
        message={t('empty.message')}
        action={
          canAdd
            ? {
                label: t('empty.action'),
                onPress: () => navigation.navigate('EntryEditor'),
              }
            : undefined
        }
      />
    );

  return (
    <StackScreen
      title={t('title')}
      scrollable={false}
      actions={
        <IconButton
          icon="tune-variant"
          label={t('filters.title')}
          onPress={() => setIsFilterSheetOpen(true)}
        />
      }
      toolbar={
        <>
          <SearchField
            value={model.searchText}
            onChangeText={model.setSearchText}
            placeholder={t('searchPlaceholder')}
          />
          {activeFilters.length > 0 ? (
            <ChipRow>
              {activeFilters.map(({key, label, remainingFilters}) => (
                <Chip
                  key={key}
                  label={label}
                  trailingIcon="close"
                  accessibilityLabel={t('filters.remove', {label})}
                  onPress={() => model.setFilters(remainingFilters)}
                />
              ))}
            </ChipRow>
          ) : null}
        </>
      }>
      <PagedList
        query={model.query}
        sections={sections}
        getKey={entry => entry.id}
        header={
          model.totals && model.days.length > 0 ? (
            <TotalsCard totals={model.totals} />
          ) : null
        }
        emptyState={emptyState}
        renderRow={entry => (
          <EntryRow
            entry={entry}
            today={today}
            showsAuthor={isGroup}
            showsDate={
              entry.isPending === true || model.recentEntries.includes(entry)
            }
            onPress={() =>
              navigation.navigate('EntryDetail', {
                entryId: entry.id,
                summary: entry,
              })
            }
          />
        )}
      />
      <FilterSheet
        visible={isFilterSheetOpen}
        filters={model.filters}
        choices={model.choices}
        onChange={model.setFilters}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </StackScreen>
  );
}
