import {normalizeSearchText} from '../../utils/searchText';

const MAX_SUGGESTION_COUNT = 8;

/** The distinct `candidates` that contain `typedText`, in their order; none once one is chosen. */
export function filterSuggestions(
  candidates: string[],
  typedText: string,
): string[] {
  if (candidates.includes(typedText)) {
    return [];
  }
  const search = normalizeSearchText(typedText);
  const keys = candidates.map(normalizeSearchText);
  return candidates
    .filter(
      (_, index) =>
        keys[index].includes(search) && keys.indexOf(keys[index]) === index,
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
