import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';

import {
  useSwapClubSlotsMutation,
  type ClubRound,
  type ClubSlot,
} from '../../api/generated';
import {showSnackbar} from '../../components/organisms/Snackbar';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';

interface SlotSwap {
  /** At most two, as they stood when the user chose them. */
  selectedRounds: ClubRound[];
  toggleRound: (round: ClubRound) => void;
  submit: () => Promise<void>;
  reset: () => void;
  isSubmitting: boolean;
  error: unknown;
}

function toSlot({number, recipient}: ClubRound): ClubSlot {
  return {roundNumber: number, personId: recipient.id};
}

export function useSwapSlots(cycleId: string, onSwapped: () => void): SlotSwap {
  const {t} = useTranslation('clubs');
  const {spaceId} = useCurrentSpace();
  const [swapSlots, mutation] = useSwapClubSlotsMutation();
  // One id for each selection, so that a retry after a lost response does not swap back.
  const [{id, rounds}, setSelection] = useState({
    id: '',
    rounds: [] as ClubRound[],
  });

  function selectRounds(nextRounds: ClubRound[]): void {
    mutation.reset();
    setSelection({id: createUuid(), rounds: nextRounds});
  }

  function toggleRound(round: ClubRound): void {
    const isSelected = rounds.some(({number}) => number === round.number);
    const otherPeoplesRounds = rounds.filter(
      ({recipient}) => recipient.id !== round.recipient.id,
    );
    selectRounds(
      isSelected
        ? rounds.filter(({number}) => number !== round.number)
        : [...otherPeoplesRounds.slice(0, 1), round],
    );
  }

  async function submit(): Promise<void> {
    const [first, second] = rounds.map(toSlot);
    const {error} = await swapSlots({
      spaceId,
      cycleId,
      swapClubSlotsRequest: {id, first, second},
    });
    if (!error) {
      showSnackbar({message: t('swap.saved')});
      onSwapped();
    }
  }

  return {
    selectedRounds: rounds,
    toggleRound,
    submit,
    reset: () => selectRounds([]),
    isSubmitting: mutation.isLoading,
    error: mutation.error,
  };
}
