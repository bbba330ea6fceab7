import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ClubCycle, ClubSwap} from '../../../api/generated';
import {ListCard} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {formatInstant} from '../../../utils/dates';

export function OrderHistory({cycle}: {cycle: ClubCycle}): ReactElement {
  const {t} = useTranslation('clubs');

  function describeAuthor({author, createdAt}: ClubCycle | ClubSwap): string {
    return t('order.author', {
      name: author.name,
      time: formatInstant(createdAt),
    });
  }

  return (
    <>
      <SectionHeader title={t('order.history')} />
      <ListCard>
        {cycle.swaps.map(swap => (
          <ListRow
            key={swap.id}
            icon="swap-vertical"
            title={t('order.swap', {
              firstName: swap.firstPerson.name,
              firstRound: swap.secondRoundNumber,
              secondName: swap.secondPerson.name,
              secondRound: swap.firstRoundNumber,
            })}
            subtitle={describeAuthor(swap)}
          />
        ))}
        <ListRow
          icon={
            cycle.orderMethod === 'drawn'
              ? 'dice-multiple-outline'
              : 'format-list-numbered'
          }
          title={t(`order.${cycle.orderMethod}`)}
          subtitle={describeAuthor(cycle)}
        />
      </ListCard>
    </>
  );
}
