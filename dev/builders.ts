import {randomUUID} from 'node:crypto';
import type {GroupPurpose, Role, Space} from '../src/api/generated';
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

/** Joins `user` through a single-use invite. Returns the space as that user sees it. */
export async function addMember(
  manager: SignedInUser,
  space: Space,
  user: SignedInUser,
  role: Role,
): Promise<Space> {
  const {link} = await manager.api.createInvite({
    spaceId: space.id,
    createInviteRequest: {kind: 'one_person', role},
  });
  await user.api.acceptInvite({token: link!.split('/').at(-1)!});
  const spaces = await user.api.listSpaces();
  return spaces.find(candidate => candidate.id === space.id)!;
}
