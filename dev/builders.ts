import {randomUUID} from 'node:crypto';
import type {GroupPurpose, Space} from '../src/api/generated';
import type {SignedInUser} from './signUp';

export function createGroup(
  manager: SignedInUser,
  name = 'Tess’s Eatery',
  purpose: GroupPurpose = 'business',
): Promise<Space> {
  return manager.api.createSpace({
    createSpaceRequest: {id: randomUUID(), name, purpose},
  });
}
