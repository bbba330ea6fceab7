import {useListSuggestionsQuery} from '../../api/generated';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {usePendingEntries} from '../../hooks/usePendingEntries';
import type {EditorType} from './entryForm';

export interface Suggestions {
  /** Newest first, each with the category of that use. */
  notes: {note: string; categoryId: string | null}[];
  /** Those used with the same type come first. */
  names: string[];
}

/** Recent notes and names, including those of entries that wait to be sent. */
export function useSuggestions(type: EditorType): Suggestions {
  const {currentData} = useListSuggestionsQuery({
    spaceId: useCurrentSpace().spaceId,
  });
  const pendingEntries = usePendingEntries();
  const notes = [
    ...pendingEntries.map(entry => ({
      ...entry,
      categoryId: entry.category?.id ?? null,
    })),
    ...(currentData?.notes ?? []),
  ];
  const names = [
    ...pendingEntries.flatMap(entry =>
      entry.counterparty ? {type: entry.type, name: entry.counterparty} : [],
    ),
    ...(currentData?.names ?? []),
  ];
  return {
    notes: notes.filter(item => item.type === type),
    names: [
      ...names.filter(item => item.type === type),
      ...names.filter(item => item.type !== type),
    ].map(({name}) => name),
  };
}
