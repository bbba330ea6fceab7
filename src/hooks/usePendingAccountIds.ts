import {useOperations} from './useOperations';

/** The ids of the accounts that exist only on this device so far. */
export function usePendingAccountIds(spaceId: string): string[] {
  return useOperations(spaceId).flatMap(({preview: {account}, status}) =>
    account && status === 'queued' ? account.id : [],
  );
}
