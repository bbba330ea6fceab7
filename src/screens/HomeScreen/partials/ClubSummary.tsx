import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {ClubRoundCard} from '../../../components/organisms/ClubRoundCard';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useSavingsClub} from '../../../hooks/useSavingsClub';
import {findCurrentRound} from '../../../utils/clubRounds';

/** The current round of any group that has one. With none, only a savings club shows a row. */
export function ClubSummary(): ReactElement | null {
  const {t} = useTranslation('clubs');
  const navigation = useNavigation();
  const {space, today} = useCurrentSpace();
  const {currentData: club} = useSavingsClub();
  const cycle = club?.cycle;
  const round = cycle && !cycle.finishedAt && findCurrentRound(cycle);

  function openClub(): void {
    navigation.navigate('SavingsClub');
  }

  if (round) {
    return (
      <ClubRoundCard
        cycle={cycle}
        round={round}
        today={today}
        onPress={openClub}
      />
    );
  }
  if (!club || space.purpose !== 'savings_club') {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon="piggy-bank-outline"
        title={t('title')}
        subtitle={
          cycle
            ? t(cycle.finishedAt ? 'cycle.finished' : 'cycle.paidOut', {
                number: cycle.number,
              })
            : t('empty.title')
        }
        onPress={openClub}
      />
    </ListCard>
  );
}
