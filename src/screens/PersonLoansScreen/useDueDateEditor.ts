import {useUpdateEntryMutation, type EntrySummary} from '../../api/generated';
import {saveLastWriteWins} from '../../api/lastWriteWins';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useFormRefusal} from '../../hooks/useFormRefusal';
import type {CalendarDate} from '../../utils/dates';

interface DueDateEditor {
  saveDueDate: (dueDate: CalendarDate | null) => void;
  errorMessage: string | null;
  clearError: () => void;
}

export function useDueDateEditor(
  loan: EntrySummary,
  onSaved: () => void,
): DueDateEditor {
  const {spaceId} = useCurrentSpace();
  const [updateEntry] = useUpdateEntryMutation();
  const {errorMessage, showRefusal, clearRefusal} = useFormRefusal({});

  async function saveDueDate(dueDate: CalendarDate | null): Promise<void> {
    const {id: entryId, note, counterparty} = loan;
    clearRefusal();
    try {
      await saveLastWriteWins(loan.version, version =>
        updateEntry({
          spaceId,
          entryId,
          entryChanges: {version, note, counterparty, dueDate},
        }).unwrap(),
      );
      onSaved();
    } catch (error) {
      showRefusal(error);
    }
  }

  return {saveDueDate, errorMessage, clearError: clearRefusal};
}
