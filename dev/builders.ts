import {randomUUID} from 'node:crypto';
import type {
  CreateAccountRequest,
  CreateEntryRequest,
  GroupPurpose,
  Invite,
  Role,
  Space,
} from '../src/api/generated';
import {getDate} from './dates';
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

export function getInviteToken({link}: Invite): string {
  return link!.split('/').at(-1)!;
}

/** Joins `user` through a single-use invite. Returns the space as that user sees it. */
export async function addMember(
  manager: SignedInUser,
  space: Space,
  user: SignedInUser,
  role: Role,
): Promise<Space> {
  const invite = await manager.api.createInvite({
    spaceId: space.id,
    createInviteRequest: {kind: 'one_person', role},
  });
  await user.api.acceptInvite({token: getInviteToken(invite)});
  const spaces = await user.api.listSpaces();
  return spaces.find(candidate => candidate.id === space.id)!;
}

/** Adds an account, by default Cash holding ₱1,000.00, and returns its id. */
export async function createAccount(
  manager: SignedInUser,
  space: Space,
  fields: Partial<CreateAccountRequest> = {},
): Promise<string> {
  const id = randomUUID();
  await manager.api.createAccount({
    spaceId: space.id,
    createAccountRequest: {
      name: 'Cash',
      kind: 'cash',
      openingBalanceCentavos: 100_000,
      ...fields,
      id,
    },
  });
  return id;
}

export type EntryFields = Pick<
  CreateEntryRequest,
  'type' | 'amountCentavos' | 'note'
> &
  Partial<CreateEntryRequest> & {
    /** Shorthand for one line: in for a sale or income, out otherwise. */
    accountId?: string;
    /** Shorthand for the incoming line of a transfer. */
    toAccountId?: string;
  };

/** Posts an entry, by default dated today, and returns its id. */
export async function createEntry(
  author: SignedInUser,
  space: Space,
  {accountId, toAccountId, ...fields}: EntryFields,
): Promise<string> {
  const {type, amountCentavos} = fields;
  const lines: NonNullable<CreateEntryRequest['lines']> = [];
  if (accountId) {
    const direction = type === 'sale' || type === 'income' ? 'in' : 'out';
    lines.push({accountId, direction, amountCentavos});
  }
  if (toAccountId) {
    lines.push({accountId: toAccountId, direction: 'in', amountCentavos});
  }
  const request = {id: randomUUID(), date: getDate(), lines, ...fields};
  await author.api.createEntry({
    spaceId: space.id,
    createEntryRequest: request,
  });
  return request.id;
}
