import type {Invite, Person} from '../src/api/generated';
import {buildId, buildPerson} from './builders';

export const INVITE_TOKEN = 'Ab3-Ab3_Ab3-Ab3_Ab3-Ab3_';
export const INVITE_LINK = `https://kaha.test/join/${INVITE_TOKEN}`;

/** By default Ana, an active member with the Add role. */
export function buildGroupPerson(overrides: Partial<Person> = {}): Person {
  return {
    ...buildPerson(),
    kind: 'member',
    isMe: false,
    hasAccount: true,
    role: 'add',
    email: null,
    joinedAt: '2027-03-01T00:00:00Z',
    removedAt: null,
    version: 1,
    ...overrides,
  };
}

export function buildInvite(overrides: Partial<Invite> = {}): Invite {
  return {
    id: buildId(),
    kind: 'ask_to_join',
    role: 'view',
    email: null,
    link: INVITE_LINK,
    expiresAt: '2027-03-21T17:00:00Z',
    ...overrides,
  };
}
