import {useCallback, useMemo} from 'react';
import {v7 as createUuid} from 'uuid';

import {
  useListPeopleQuery,
  type Person,
  type PersonSummary,
} from '../api/generated';
import {useOperations} from './useOperations';
import {useQueue} from './useQueue';

export interface People {
  /** Members and name-only people, with those that this device has not sent yet, then former members. */
  people: PersonSummary[];
  /** Queues a name-only person, whose id a later operation can use at once. */
  addPerson: (name: string) => PersonSummary;
}

export function usePeople(spaceId: string): People {
  const {currentData: savedPeople} = useListPeopleQuery({spaceId});
  const operations = useOperations(spaceId);
  const {submit} = useQueue();

  const people = useMemo(() => {
    const savedIds = new Set(savedPeople?.map(({id}) => id));
    const queuedPeople = operations
      .flatMap(({preview}) => preview.person ?? [])
      .filter(({id}) => !savedIds.has(id));
    const isFormer = ({kind}: Person): boolean => kind === 'former_member';
    return [
      ...(savedPeople ?? []).filter(person => !isFormer(person)),
      ...queuedPeople,
      ...(savedPeople ?? []).filter(isFormer),
    ];
  }, [operations, savedPeople]);

  const addPerson = useCallback(
    (name: string): PersonSummary => {
      const id = createUuid();
      const person = {id, name, photoUrl: null};
      submit({
        id,
        spaceId,
        request: {
          endpoint: 'createPerson',
          args: {spaceId, createPersonRequest: {id, name}},
        },
        preview: {person},
      });
      return person;
    },
    [spaceId, submit],
  );

  return {people, addPerson};
}
