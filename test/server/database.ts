import type {
  Account,
  Category,
  EntrySummary,
  GetHomeApiResponse,
  Space,
  User,
} from '../../src/api/generated';
import {buildSpace, buildUser} from '../builders';
import {refuse} from './endpoint';

export interface SpaceRecords extends Space {
  accounts: Account[];
  categories: Category[];
  /** Oldest first. */
  entries: EntrySummary[];
  quickActions: GetHomeApiResponse['quickActions'];
}

export interface UserRecords {
  profile: User;
  token: string;
  /** Personal first. Removing one ends the membership. */
  spaces: SpaceRecords[];
}

/** The in-memory server's records. Each test starts with Tess and her empty Personal space. */
export const database = {
  users: [] as UserRecords[],
  undoneIds: new Set<string>(),
};

export function getDefaultUser(): UserRecords {
  return database.users[0];
}

export function getPersonalSpace(): SpaceRecords {
  return getDefaultUser().spaces[0];
}

/** Adds a business that the user manages, unless `overrides` says otherwise. */
export function addSpace(
  overrides: Partial<SpaceRecords> = {},
  user = getDefaultUser(),
): SpaceRecords {
  const space: SpaceRecords = {
    ...buildSpace(),
    accounts: [],
    categories: [],
    entries: [],
    quickActions: ['sale', 'expense', 'transfer'],
    ...overrides,
  };
  user.spaces.push(space);
  return space;
}

export function addUser(overrides: Partial<User> = {}): UserRecords {
  const profile = buildUser(overrides);
  const user: UserRecords = {profile, token: `token-${profile.id}`, spaces: []};
  database.users.push(user);
  addSpace({kind: 'personal', name: 'Personal', purpose: null}, user);
  return user;
}

export function resetDatabase(): void {
  database.users = [];
  database.undoneIds.clear();
  addUser();
}

export function authenticate(token: string | undefined): UserRecords {
  return (
    database.users.find(user => user.token === token) ??
    refuse(401, {code: 'unauthorized'})
  );
}

export function findSpace(
  token: string | undefined,
  spaceId: string | null | undefined,
): SpaceRecords {
  return (
    authenticate(token).spaces.find(({id}) => id === spaceId) ??
    refuse(404, {code: 'not_found'})
  );
}

export function toSpace(records: SpaceRecords): Space {
  const {id, kind, name, purpose, timeZone, role, personId, version} = records;
  return {id, kind, name, purpose, timeZone, role, personId, version};
}
