import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {QueryState} from '../../components/organisms/QueryState';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {InvitationBanners} from '../../navigation/InvitationBanners';
import {TabScreen} from '../../navigation/TabScreen';
import {DueRow} from './partials/DueRow';
import {ClubSummary} from './partials/ClubSummary';
import {FirstAccountCard} from './partials/FirstAccountCard';
import {GroupChecklist} from './partials/GroupChecklist';
import {HomeSkeleton} from './partials/HomeSkeleton';
import {LatestEntries} from './partials/LatestEntries';
import {NeedsAttentionBanner} from './partials/NeedsAttentionBanner';
import {OverdrawnBanner} from './partials/OverdrawnBanner';
import {QuickActionRow} from './partials/QuickActionRow';
import {SummaryCards} from './partials/SummaryCards';
import {useHomeScreen} from './useHomeScreen';

export function HomeScreen(): ReactElement {
  const {t} = useTranslation('home');
  const {nickname, query, quickActions, refresh} = useHomeScreen();
  const {isGroup, canManage} = useCurrentSpace();
  const hasChecklist = isGroup && canManage;
  return (
    <TabScreen title={t('greeting', {nickname})} onRefresh={refresh}>
      <NeedsAttentionBanner />
      <InvitationBanners />
      <QueryState query={query} skeleton={<HomeSkeleton />}>
        {summary => (
          <>
            <SummaryCards summary={summary} />
            {isGroup ? <ClubSummary /> : null}
            {summary.overdrawnAccounts.map(account => (
              <OverdrawnBanner key={account.id} account={account} />
            ))}
            {summary.hasAccount ? (
              <QuickActionRow quickActions={quickActions} />
            ) : null}
            <DueRow due={summary.due} />
            {hasChecklist ? (
              <GroupChecklist
                hasAccount={summary.hasAccount}
                entryCount={summary.latestEntries.length}
              />
            ) : null}
            {summary.hasAccount || hasChecklist ? null : <FirstAccountCard />}
            {summary.hasAccount || summary.latestEntries.length > 0 ? (
              <LatestEntries entries={summary.latestEntries} />
            ) : null}
          </>
        )}
      </QueryState>
    </TabScreen>
  );
}
