import {JsonStorage} from '../src/store/JsonStorage';
import {SESSION_ITEM} from '../src/store/storageItems';
import type {FakeServices} from './fakes/createFakeServices';
import {getDefaultUser} from './server/database';

/** Leaves `services` as an earlier sign-in of the default user would. */
export async function storeSession(
  services: FakeServices,
  selectedSpace?: {id: string},
): Promise<void> {
  const {profile, token} = getDefaultUser();
  await services.tokenStore.setToken(token);
  await new JsonStorage(services.storage).write(SESSION_ITEM, {
    userId: profile.id,
    selectedSpaceId: selectedSpace?.id ?? null,
  });
}
