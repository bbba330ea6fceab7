import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  useFinishClubCycleMutation,
  type ClubCycle,
  type SavingsClub,
} from '../../api/generated';
import type {QueryResult} from '../../components/organisms/QueryState';
import {useConfirmedRequest} from '../../hooks/useConfirmedRequest';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useSavingsClub} from '../../hooks/useSavingsClub';
import {findCurrentRound, sumUnpaidCentavos} from '../../utils/clubRounds';
import {formatCentavos} from '../../utils/money';

export interface ClubAction {
  name: 'contribute' | 'payOut' | 'finish' | 'endEarly' | 'startNext';
  onPress: () => void;
  loading?: boolean;
}

interface SavingsClubModel {
  query: QueryResult<SavingsClub>;
  /** The next step of the cycle that the user's role allows. */
  primaryAction: ClubAction | undefined;
  otherActions: ClubAction[];
}

export function useSavingsClubScreen(): SavingsClubModel {
  const {t} = useTranslation('clubs');
  const navigation = useNavigation();
  const {spaceId, canAdd, canManage} = useCurrentSpace();
  const query = useSavingsClub();
  const sendConfirmedRequest = useConfirmedRequest();
  const [finishCycle, {isLoading}] = useFinishClubCycleMutation();

  function buildFinishAction(
    cycle: ClubCycle,
    name: 'finish' | 'endEarly',
  ): ClubAction {
    const unpaidCentavos = sumUnpaidCentavos(cycle, cycle.rounds.length);
    const messageKey =
      name === 'finish' && unpaidCentavos > 0 ? 'unpaid' : name;
    const confirmation = {
      title: t(`finish.${name}Title`, {number: cycle.number}),
      message: t(`finish.${messageKey}Message`, {
        amount: formatCentavos(unpaidCentavos),
      }),
      confirmLabel: t(`actions.${name}`),
      isDestructive: messageKey !== 'finish',
    };
    return {
      name,
      loading: isLoading,
      onPress: () =>
        sendConfirmedRequest(confirmation, () =>
          finishCycle({spaceId, cycleId: cycle.id}),
        ),
    };
  }

  /** The most urgent comes first. */
  function listActions(cycle: ClubCycle): ClubAction[] {
    if (cycle.finishedAt) {
      return canManage
        ? [{name: 'startNext', onPress: () => navigation.navigate('ClubSetup')}]
        : [];
    }
    const contributing: ClubAction[] =
      canAdd && sumUnpaidCentavos(cycle, cycle.rounds.length) > 0
        ? [
            {
              name: 'contribute',
              onPress: () => navigation.navigate('ClubContribution', {}),
            },
          ]
        : [];
    if (!canManage) {
      return contributing;
    }
    const round = findCurrentRound(cycle);
    if (!round) {
      return [...contributing, buildFinishAction(cycle, 'finish')];
    }
    const payOut: ClubAction = {
      name: 'payOut',
      onPress: () =>
        navigation.navigate('ClubPayout', {roundNumber: round.number}),
    };
    const isCollected = sumUnpaidCentavos(cycle, round.number) === 0;
    return [
      ...(isCollected ? [payOut, ...contributing] : [...contributing, payOut]),
      buildFinishAction(cycle, 'endEarly'),
    ];
  }

  const cycle = query.currentData?.cycle;
  const [primaryAction, ...otherActions] = cycle ? listActions(cycle) : [];
  return {query, primaryAction, otherActions};
}
