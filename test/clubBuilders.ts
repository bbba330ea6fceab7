import type {ClubCycle, Role} from '../src/api/generated';
import {addDays} from '../src/utils/dates';
import {buildAccount, buildPerson, NOW, TODAY} from './builders';
import {addSpace, type SpaceRecords} from './server/database';
import {mockEndpoint} from './server/server';

interface CycleState {
  /** The contributions of Ana, Ben and Cora. */
  paidCentavos?: [number, number, number];
  paidOutCount?: number;
}

/** The slots Ana, Ana, Ben, Cora at ₱500 a week from today. A person's id is their name. */
export function buildCycle({
  paidCentavos = [0, 0, 0],
  paidOutCount = 0,
}: CycleState = {}): ClubCycle {
  const people = ['Ana', 'Ben', 'Cora'].map(name =>
    buildPerson({id: name, name}),
  );
  const [ana] = people;
  const recipients = [ana, ...people];
  return {
    id: 'cycle',
    number: 1,
    contributionCentavos: 50_000,
    payoutCentavos: 200_000,
    frequency: 'weekly',
    orderMethod: 'chosen',
    author: ana,
    createdAt: NOW.toISOString(),
    finishedAt: null,
    rounds: recipients.map((recipient, index) => ({
      number: index + 1,
      date: addDays(TODAY, 7 * index),
      recipient,
      payoutEntryId: index < paidOutCount ? `payout-${index}` : null,
    })),
    participants: people.map((person, index) => ({
      person,
      roundDueCentavos: person === ana ? 100_000 : 50_000,
      paidCentavos: paidCentavos[index],
      receivedCentavos:
        200_000 *
        recipients
          .slice(0, paidOutCount)
          .filter(recipient => recipient === person).length,
    })),
    swaps: [],
  };
}

/** A savings club whose Cash account holds ₱2,000.00. */
export function addClub(
  cycle: ClubCycle | null,
  role: Role = 'manage',
): SpaceRecords {
  mockEndpoint('getSavingsClub', () => ({
    cycle,
    earlierCycles: [],
    includedPendingIds: [],
  }));
  return addSpace({
    name: 'Office Paluwagan',
    purpose: 'savings_club',
    role,
    accounts: [buildAccount({id: 'cash', balanceCentavos: 200_000})],
  });
}
