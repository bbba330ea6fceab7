import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type Control} from 'react-hook-form';
import {z} from 'zod';

import {getErrorMessage} from '../../api/errors';
import {
  useUpdateEntryMutation,
  type CategorySummary,
  type EntrySummary,
} from '../../api/generated';
import {saveLastWriteWins} from '../../api/lastWriteWins';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useDiscardPrompt} from '../../hooks/useDiscardPrompt';
import {useEntryCategories} from '../../hooks/useEntryCategories';
import {counterpartySchema, noteSchema} from '../../utils/schemas';

const changesSchema = z.object({
  note: noteSchema,
  counterparty: counterpartySchema,
  categoryId: z.string().nullable(),
  dueDate: z.string().nullable(),
});

export interface EditEntryState {
  control: Control<
    z.input<typeof changesSchema>,
    unknown,
    z.output<typeof changesSchema>
  >;
  categories: CategorySummary[];
  saveChanges: () => void;
}

export function useEditEntryScreen(entry: EntrySummary): EditEntryState {
  const {spaceId} = useCurrentSpace();
  const [updateEntry] = useUpdateEntryMutation();
  const activeCategories = useEntryCategories(entry.type);
  const {control, formState, handleSubmit, setError} = useForm({
    resolver: zodResolver(changesSchema),
    defaultValues: {
      note: entry.note,
      counterparty: entry.counterparty ?? '',
      categoryId: entry.category?.id ?? null,
      dueDate: entry.dueDate,
    },
  });
  const {closeScreen} = useDiscardPrompt(formState.isDirty);

  const saveChanges = handleSubmit(async changes => {
    try {
      if (formState.isDirty) {
        await saveLastWriteWins(entry.version, version =>
          updateEntry({
            spaceId,
            entryId: entry.id,
            entryChanges: {...changes, version},
          }).unwrap(),
        );
      }
      closeScreen();
    } catch (error) {
      setError('root', {message: getErrorMessage(error)});
    }
  });

  // The entry keeps an archived category until the user chooses another.
  const {category} = entry;
  const categories =
    category && !activeCategories.some(({id}) => id === category.id)
      ? [category, ...activeCategories]
      : activeCategories;
  return {control, categories, saveChanges};
}
