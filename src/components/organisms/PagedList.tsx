import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, SectionList, StyleSheet, View} from 'react-native';

import {getErrorMessage} from '../../api/errors';
import {spacing} from '../../constants/dimensions';
import {useScreenListProps} from '../../hooks/useScreenListProps';
import {useTheme} from '../../hooks/useTheme';
import {Column} from '../atoms/Column';
import {Banner} from '../molecules/Banner';
import {ListCardItem} from '../molecules/ListCard';
import {
  SectionHeader,
  type SectionHeaderProps,
} from '../molecules/SectionHeader';
import {QueryState, type QueryResult} from './QueryState';

/** The part of an infinite query's result that the list needs. */
export interface PagedQuery extends QueryResult<unknown> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

export interface PagedSection<Item> extends SectionHeaderProps {
  key: string;
  data: Item[];
}

interface PagedListProps<Item> {
  query: PagedQuery;
  sections: PagedSection<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactNode;
  /** Shown when the query has loaded and every section is empty. */
  emptyState?: ReactNode;
  /** Defaults to refetching `query`. */
  onRefresh?: () => unknown;
}

/** A virtualized, endless list of cards that fills a screen with `scrollable={false}`. */
export function PagedList<Item>({
  query,
  sections: allSections,
  getKey,
  renderRow,
  header,
  emptyState,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const listProps = useScreenListProps(onRefresh);
  const sections = allSections.filter(({data}) => data.length > 0);
  const firstPageQuery = query.isFetchNextPageError
    ? {...query, error: undefined}
    : query;

  function loadNextPage(): void {
    // After a failure only Retry asks again; the footer's layout would loop.
    if (query.hasNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <SectionList<Item, PagedSection<Item>>
      {...listProps}
      sections={sections}
      keyExtractor={getKey}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <Column gap="md">
          {header}
          <QueryState query={firstPageQuery}>
            {() => (sections.length === 0 ? emptyState : null)}
          </QueryState>
        </Column>
      }
      renderSectionHeader={({section: {title, trailing}}) => (
        <View style={styles.spaced}>
          <SectionHeader title={title} trailing={trailing} />
        </View>
      )}
      renderItem={({item, index, section}) => (
        <ListCardItem index={index} itemCount={section.data.length}>
          {renderRow(item)}
        </ListCardItem>
      )}
      ListFooterComponent={
        <View style={styles.spaced}>
          {query.isFetchingNextPage ? (
            <ActivityIndicator aria-label={t('loading')} color={colors.link} />
          ) : null}
          {query.isFetchNextPageError ? (
            <Banner
              tone="warning"
              message={getErrorMessage(query.error)}
              actionLabel={t('retry')}
              onPress={query.fetchNextPage}
            />
          ) : null}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({spaced: {paddingVertical: spacing.md}});
