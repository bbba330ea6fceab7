import {useTranslation} from 'react-i18next';

import type {Direction} from '../api/generated';
import type {CoverOptions} from '../components/organisms/SplitLines';
import {useCurrentSpace} from './useCurrentSpace';
import {usePeople} from './usePeople';

/** The people who can cover a split line, and who may waive the resulting loan. */
export function useCoverOptions(direction: Direction): CoverOptions {
  const {t} = useTranslation('posting');
  const {space, isGroup, canManage} = useCurrentSpace();
  const {people, addPerson} = usePeople(space.id);
  return {
    label: t(`split.addPerson.${direction}.${space.kind}`),
    people: people.filter(({id}) => isGroup || id !== space.personId),
    onAddPerson: addPerson,
    // Only the creditor waives a debt: the person who paid, or a manager for the space.
    canWaive: ({id}) =>
      canManage || (direction === 'out' && id === space.personId),
  };
}
