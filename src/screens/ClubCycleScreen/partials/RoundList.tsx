import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ClubCycle, ClubRound} from '../../../api/generated';
import {Avatar} from '../../../components/atoms/Avatar';
import {Badge} from '../../../components/atoms/Badge';
import {Button} from '../../../components/atoms/Button';
import {Text} from '../../../components/atoms/Text';
import {ListCard} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {getCollectedCentavos} from '../../../utils/clubRounds';
import {formatDate} from '../../../utils/dates';
import {formatCentavos} from '../../../utils/money';
import {SwapSheet} from './SwapSheet';

export function RoundList({cycle}: {cycle: ClubCycle}): ReactElement {
  const {t} = useTranslation('clubs');
  const navigation = useNavigation();
  const {canManage, today} = useCurrentSpace();
  const [isSwapping, setIsSwapping] = useState(false);
  const openRounds = cycle.finishedAt
    ? []
    : cycle.rounds.filter(({payoutEntryId}) => !payoutEntryId);
  const canSwap =
    canManage &&
    new Set(openRounds.map(({recipient}) => recipient.id)).size > 1;

  function renderRound(round: ClubRound): ReactElement {
    const {number, date, recipient, payoutEntryId} = round;
    const collectedCentavos = getCollectedCentavos(cycle, number);
    const isPartlyCollected =
      collectedCentavos > 0 && collectedCentavos < cycle.payoutCentavos;
    const subtitle = [
      t('rounds.subtitle', {number, date: formatDate(date, today)}),
      ...(isPartlyCollected
        ? [t('rounds.collected', {amount: formatCentavos(collectedCentavos)})]
        : []),
    ].join('\n');
    const currentBadge = round === openRounds[0] && (
      <Badge label={t('rounds.current')} tone="brand" />
    );
    return (
      <ListRow
        key={number}
        testID={`round-${number}`}
        leading={<Avatar name={recipient.name} photoUrl={recipient.photoUrl} />}
        title={recipient.name}
        subtitle={subtitle}
        trailing={
          payoutEntryId ? (
            <Badge label={t('rounds.paidOut')} tone="positive" />
          ) : (
            currentBadge
          )
        }
        onPress={
          payoutEntryId
            ? () => navigation.navigate('EntryDetail', {entryId: payoutEntryId})
            : undefined
        }
      />
    );
  }

  return (
    <>
      <Text variant="caption" color="textMuted" align="center">
        {t('rounds.terms', {
          frequency: t(`frequency.${cycle.frequency}`),
          amount: formatCentavos(cycle.payoutCentavos),
        })}
      </Text>
      <ListCard>{cycle.rounds.map(renderRound)}</ListCard>
      {canSwap ? (
        <Button
          variant="secondary"
          icon="swap-vertical"
          label={t('swap.title')}
          onPress={() => setIsSwapping(true)}
        />
      ) : null}
      <SwapSheet
        visible={isSwapping}
        cycleId={cycle.id}
        rounds={openRounds}
        onClose={() => setIsSwapping(false)}
      />
    </>
  );
}
