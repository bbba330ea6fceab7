import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ClubRound} from '../../../api/generated';
import {Avatar} from '../../../components/atoms/Avatar';
import {Column} from '../../../components/atoms/Column';
import {DividedList} from '../../../components/molecules/ListCard';
import {RadioRow} from '../../../components/molecules/RadioRow';
import {RequestButton} from '../../../components/molecules/RequestButton';
import {Sheet} from '../../../components/organisms/Sheet';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {formatDate} from '../../../utils/dates';
import {useSwapSlots} from '../useSwapSlots';

interface SwapSheetProps {
  visible: boolean;
  cycleId: string;
  /** The rounds that are not paid out. */
  rounds: ClubRound[];
  onClose: () => void;
}

export function SwapSheet({
  visible,
  cycleId,
  rounds,
  onClose,
}: SwapSheetProps): ReactElement {
  const {t} = useTranslation('clubs');
  const {today} = useCurrentSpace();
  const swap = useSwapSlots(cycleId, onClose);
  return (
    <Sheet
      visible={visible}
      title={t('swap.title')}
      message={t('swap.message')}
      onClose={onClose}
      onHidden={swap.reset}
      footer={
        <RequestButton
          label={t('swap.confirm')}
          disabled={swap.selectedRounds.length < 2}
          loading={swap.isSubmitting}
          error={swap.error}
          onPress={swap.submit}
        />
      }>
      <Column>
        <DividedList>
          {rounds.map(round => (
            <RadioRow
              key={round.number}
              multiple
              leading={
                <Avatar
                  name={round.recipient.name}
                  photoUrl={round.recipient.photoUrl}
                />
              }
              title={round.recipient.name}
              subtitle={t('rounds.subtitle', {
                number: round.number,
                date: formatDate(round.date, today),
              })}
              selected={swap.selectedRounds.some(
                ({number}) => number === round.number,
              )}
              onPress={() => swap.toggleRound(round)}
            />
          ))}
        </DividedList>
      </Column>
    </Sheet>
  );
}
