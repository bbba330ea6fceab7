import type {ClubCycle, Person} from '../../api/generated';
import type {CalendarDate} from '../../utils/dates';
import {formatCentavosForInput} from '../../utils/money';
import {MAX_SLOT_COUNT, type SetupValues} from './schema';

export function isFormerMember(personId: string, people: Person[]): boolean {
  return people.some(
    ({id, kind}) => id === personId && kind === 'former_member',
  );
}

/** The next cycle repeats the previous one. The first has a slot for each member. */
export function buildDefaultValues(
  previousCycle: ClubCycle | null,
  people: Person[],
  today: CalendarDate,
): SetupValues {
  const holders =
    previousCycle?.rounds.map(({recipient}) => recipient) ??
    people.filter(({kind}) => kind === 'member');
  return {
    amount: previousCycle
      ? formatCentavosForInput(previousCycle.contributionCentavos)
      : '',
    frequency: previousCycle?.frequency ?? 'semimonthly',
    startDate: today,
    orderMethod: previousCycle?.orderMethod ?? 'chosen',
    slots: holders
      .filter(({id}) => !isFormerMember(id, people))
      .slice(0, MAX_SLOT_COUNT)
      .map(({id}) => ({personId: id})),
  };
}
