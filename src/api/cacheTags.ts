import type {TagDescription} from '@reduxjs/toolkit/query';
import type {RequestError} from './requestError';
import {api} from './generated';

type SpaceTag = TagDescription<'Space'>;

/** Tags results that may hold records of any space, such as the inbox. */
const ANY_SPACE: SpaceTag = {type: 'Space', id: 'any'};
/** Tags results that hold no record of a space. */
const NO_SPACE: SpaceTag = {type: 'Space', id: 'none'};

function findSpaceId(value: unknown): string | undefined {
  return typeof value === 'object' && value !== null && 'spaceId' in value
    ? (value.spaceId as string | undefined)
    : undefined;
}

/** The tags that a write in `spaceId` invalidates; all of them when the space is unknown. */
export function listTagsOfWrite(spaceId: string | undefined): SpaceTag[] {
  return spaceId ? [{type: 'Space', id: spaceId}, ANY_SPACE] : ['Space'];
}

function listProvidedTags(
  _result: unknown,
  _error: unknown,
  args: unknown,
): SpaceTag[] {
  const spaceId = findSpaceId(args);
  return [spaceId ? {type: 'Space', id: spaceId} : ANY_SPACE];
}

function listInvalidatedTags(
  _result: unknown,
  error: RequestError | undefined,
  args: unknown,
): SpaceTag[] {
  // A refusal invalidates too, because it suggests that the cached state is stale.
  return error?.code === 'network_unreachable'
    ? []
    : listTagsOfWrite(findSpaceId(args));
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
      getMe: {providesTags: [NO_SPACE]},
    },
  });
}
