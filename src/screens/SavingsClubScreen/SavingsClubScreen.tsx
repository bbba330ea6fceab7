import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/atoms/Button';
import {Skeleton} from '../../components/atoms/Skeleton';
import {EmptyState} from '../../components/molecules/EmptyState';
import {ListSkeleton} from '../../components/molecules/ListSkeleton';
import {QueryState} from '../../components/organisms/QueryState';
import {StackScreen} from '../../components/templates/StackScreen';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useRefreshSpace} from '../../hooks/useRefreshSpace';
import {CycleCard} from './partials/CycleCard';
import {CycleLinks} from './partials/CycleLinks';
import {EarlierCycles} from './partials/EarlierCycles';
import {ParticipantList} from './partials/ParticipantList';
import {useSavingsClubScreen} from './useSavingsClubScreen';

export function SavingsClubScreen(): ReactElement {
  const {t} = useTranslation('clubs');
  const navigation = useNavigation();
  const {space, canManage} = useCurrentSpace();
  const {query, primaryAction, otherActions} = useSavingsClubScreen();
  const refresh = useRefreshSpace();
  const setUpAction = {
    label: t('empty.action'),
    onPress: () => navigation.navigate('ClubSetup'),
  };
  return (
    <StackScreen
      title={space.purpose === 'savings_club' ? space.name : t('title')}
      onRefresh={refresh}
      footer={
        primaryAction ? (
          <Button
            label={t(`actions.${primaryAction.name}`)}
            loading={primaryAction.loading}
            onPress={primaryAction.onPress}
          />
        ) : undefined
      }>
      <QueryState
        query={query}
        skeleton={
          <>
            <Skeleton height={176} radius="hero" />
            <ListSkeleton />
          </>
        }>
        {({cycle, earlierCycles}) =>
          cycle ? (
            <>
              <CycleCard cycle={cycle} />
              {cycle.finishedAt ? null : <ParticipantList cycle={cycle} />}
              <CycleLinks cycle={cycle} actions={otherActions} />
              {earlierCycles.length > 0 ? (
                <EarlierCycles cycles={earlierCycles} />
              ) : null}
            </>
          ) : (
            <EmptyState
              icon="piggy-bank-outline"
              sideIcons={['account-group-outline', 'autorenew']}
              title={t('empty.title')}
              message={t(canManage ? 'empty.message' : 'empty.readOnlyMessage')}
              action={canManage ? setUpAction : undefined}
            />
          )
        }
      </QueryState>
    </StackScreen>
  );
}
