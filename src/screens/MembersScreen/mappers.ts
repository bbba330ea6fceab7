import type {Person, Role} from '../../api/generated';
import type {CurrentSpace} from '../../hooks/useCurrentSpace';
import {formatDate, getToday} from '../../utils/dates';

export interface PeopleByKind {
  members: Person[];
  nameOnlyPeople: Person[];
  formerMembers: Person[];
}

/** In ascending order of rights. */
export const ROLES: Role[] = ['view', 'add', 'manage'];

function getMemberRank({isMe, role}: Person): number {
  return isMe ? ROLES.length : ROLES.indexOf(role ?? 'view');
}

/** Members are ordered with the user first, then by descending role. */
export function groupPeopleByKind(people: Person[]): PeopleByKind {
  return {
    members: people
      .filter(({kind}) => kind === 'member')
      .sort((a, b) => getMemberRank(b) - getMemberRank(a)),
    nameOnlyPeople: people.filter(({kind}) => kind === 'name_only'),
    formerMembers: people.filter(({kind}) => kind === 'former_member'),
  };
}

export function isLastManager(member: Person, members: Person[]): boolean {
  const managers = members.filter(({role}) => role === 'manage');
  return managers.length === 1 && managers[0].id === member.id;
}

/** "Jun 22": the date of `instant` in the space's time zone. */
export function formatSpaceDate(
  instant: string,
  {space, today}: CurrentSpace,
): string {
  return formatDate(getToday(space.timeZone, new Date(instant)), today);
}
