import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/molecules/EmptyState';
import {QueryState} from '../../components/organisms/QueryState';
import {StackScreen} from '../../components/templates/StackScreen';
import type {RootScreenProps} from '../../navigation/rootStack';
import {isUnpaid} from '../../utils/bills';
import {getEntryTypeName} from '../../utils/entryTypes';
import {EntryActions} from './partials/EntryActions';
import {EntryFacts} from './partials/EntryFacts';
import {EntryHistory} from './partials/EntryHistory';
import {EntryLines} from './partials/EntryLines';
import {EntryReceipts} from './partials/EntryReceipts';
import {EntrySummaryCard} from './partials/EntrySummaryCard';
import {LinkedEntries} from './partials/LinkedEntries';
import {UnpaidCard} from './partials/UnpaidCard';
import {useEntryDetailScreen} from './useEntryDetailScreen';

export function EntryDetailScreen({
  route,
  navigation,
}: RootScreenProps<'EntryDetail'>): ReactElement {
  const {t} = useTranslation('entryDetail');
  const {query, isGone} = useEntryDetailScreen(route.params);
  const type = query.currentData?.entry.type;
  return (
    <StackScreen
      title={type ? getEntryTypeName(type) : t('title')}
      onRefresh={query.refetch}>
      {isGone ? (
        <EmptyState
          icon="file-remove-outline"
          title={t('gone.title')}
          message={t('gone.message')}
          action={{label: t('gone.action'), onPress: navigation.goBack}}
        />
      ) : (
        <QueryState query={query}>
          {detail => (
            <>
              <EntrySummaryCard entry={detail.entry} />
              {isUnpaid(detail.entry) ? (
                <UnpaidCard entry={detail.entry} />
              ) : null}
              <EntryActions detail={detail} />
              <EntryFacts entry={detail.entry} />
              <EntryLines lines={detail.entry.lines} />
              <EntryReceipts entry={detail.entry} />
              <LinkedEntries detail={detail} />
              <EntryHistory detail={detail} />
            </>
          )}
        </QueryState>
      )}
    </StackScreen>
  );
}
