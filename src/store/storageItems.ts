import {z} from 'zod';
import type {CachedQuery} from './cachedQueries';
import type {StorageItem} from './JsonStorage';
import {preferencesSchema, type Preferences} from './preferencesSlice';
import type {QueuedOperation} from './queue/types';

export interface StoredSession {
  userId: string;
  selectedSpaceId: string | null;
}

export const PREFERENCES_ITEM: StorageItem<Preferences> = {
  key: 'preferences',
  version: 1,
  schema: preferencesSchema,
};

export const SESSION_ITEM: StorageItem<StoredSession> = {
  key: 'session',
  version: 1,
  schema: z.object({
    userId: z.string(),
    selectedSpaceId: z.string().nullable(),
  }),
};

const cacheSchema = z.array(
  z.object({
    endpointName: z.string(),
    arg: z.unknown().optional(),
    value: z.union([z.looseObject({}), z.array(z.unknown())]),
  }),
);

/** Increase the version when a response type changes incompatibly: the cache is then refetched. */
export function getCacheItem(userId: string): StorageItem<CachedQuery[]> {
  return {key: `cache:${userId}`, version: 1, schema: cacheSchema};
}

const operationShape = z.object({
  id: z.string(),
  request: z.object({endpoint: z.string()}),
  preview: z.object({}),
  dependsOn: z.array(z.string()),
});

const queueSchema = z.array(
  z.custom<QueuedOperation>(value => operationShape.safeParse(value).success),
);

/** The queue is the only copy of its entries, so a new version needs a migration. */
export function getQueueItem(userId: string): StorageItem<QueuedOperation[]> {
  return {
    key: `queue:${userId}`,
    version: 1,
    schema: queueSchema,
    keepsUnreadable: true,
  };
}
