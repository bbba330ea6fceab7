import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ClubCycle} from '../../../api/generated';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {Stat} from '../../../components/molecules/Stat';
import {ClubRoundCard} from '../../../components/organisms/ClubRoundCard';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {findCurrentRound} from '../../../utils/clubRounds';

/** The current round, or the result of a cycle that has none. */
export function CycleCard({cycle}: {cycle: ClubCycle}): ReactElement {
  const {t} = useTranslation('clubs');
  const {today} = useCurrentSpace();
  const {number, rounds, payoutCentavos, finishedAt} = cycle;
  const round = findCurrentRound(cycle);
  if (round && !finishedAt) {
    return <ClubRoundCard isHero cycle={cycle} round={round} today={today} />;
  }
  const paidOutCount = rounds.filter(({payoutEntryId}) => payoutEntryId).length;
  return (
    <HeroCard>
      <Stat
        size="hero"
        label={t(finishedAt ? 'cycle.finished' : 'cycle.paidOut', {number})}
        labelColor="accent"
        centavos={paidOutCount * payoutCentavos}
        caption={t('cycle.result', {paidOutCount, total: rounds.length})}
      />
    </HeroCard>
  );
}
