import type {TagDescription} from '@reduxjs/toolkit/query';
import type {RequestError} from './requestError';
import {api} from './generated';

type SpaceTag = TagDescription<'Space'>;

/** Tags results that may hold records of any space, such as the inbox. */
const ANY_SPACE: SpaceTag = {type: 'Space', id: 'any'};
/** Tags results that hold no record of a space. */
const NO_SPACE: SpaceTag = {type: 'Space', id: 'none'};

/** An extra mutation argument, for a caller that invalidates once after a series of writes. */
export const DEFERRED_INVALIDATION = {defersInvalidation: true};

type TagArgs = {spaceId?: string; defersInvalidation?: boolean} | undefined;

/** The tags that a write in `spaceId` invalidates; all of them when the space is unknown. */
export function listTagsOfWrite(spaceId: string | undefined): SpaceTag[] {
  return spaceId ? [{type: 'Space', id: spaceId}, ANY_SPACE] : ['Space'];
}

function listProvidedTags(
  _result: unknown,
  _error: unknown,
  args: TagArgs,
): SpaceTag[] {
  return [args?.spaceId ? {type: 'Space', id: args.spaceId} : ANY_SPACE];
}

function listInvalidatedTags(
  _result: unknown,
  error: RequestError | undefined,
  args: TagArgs,
): SpaceTag[] {
  // A refusal invalidates too, because it suggests that the cached state is stale.
  return args?.defersInvalidation || error?.code === 'network_unreachable'
    ? []
    : listTagsOfWrite(args?.spaceId);
}

/** Tags every endpoint by its space, so that no feature declares tags. */
export function addCacheTags(): void {
  const tags = {
    providesTags: listProvidedTags,
    invalidatesTags: listInvalidatedTags,
  };
  api.enhanceEndpoints({
    endpoints: {
      ...Object.fromEntries(
        Object.keys(api.endpoints).map(name => [name, tags]),
      ),
      // A Personal space's result also lists the user's debts in their groups.
      getLoans: {providesTags: [ANY_SPACE]},
      getMe: {providesTags: [NO_SPACE]},
    },
  });
}
