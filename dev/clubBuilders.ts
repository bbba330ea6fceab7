import {randomUUID} from 'node:crypto';
import type {
  ClubContributionRequest,
  CreateClubCycleRequest,
  Space,
} from '../src/api/generated';
import {createAccount} from './builders';
import {getDate} from './dates';
import type {SignedInUser} from './signUp';

export interface Club {
  manager: SignedInUser;
  spaceId: string;
  cycleId: string;
  accountId: string;
}

/** Adds an empty Cash account and starts a cycle, by default ₱500.00 a week from today. */
export async function createClub(
  manager: SignedInUser,
  space: Space,
  fields: Pick<CreateClubCycleRequest, 'personIds'> &
    Partial<CreateClubCycleRequest>,
): Promise<Club> {
  const request: CreateClubCycleRequest = {
    id: randomUUID(),
    contributionCentavos: 50_000,
    frequency: 'weekly',
    startDate: getDate(),
    orderMethod: 'chosen',
    ...fields,
  };
  const accountId = await createAccount(manager, space, {
    openingBalanceCentavos: 0,
    openingDate: request.startDate,
  });
  await manager.api.createClubCycle({
    spaceId: space.id,
    createClubCycleRequest: request,
  });
  return {manager, spaceId: space.id, cycleId: request.id, accountId};
}

export async function createContribution(
  {manager, accountId, ...path}: Club,
  fields: Pick<ClubContributionRequest, 'personId' | 'amountCentavos'> &
    Partial<ClubContributionRequest>,
): Promise<void> {
  await manager.api.createClubContribution({
    ...path,
    clubContributionRequest: {
      id: randomUUID(),
      accountId,
      note: 'Contribution',
      date: getDate(),
      ...fields,
    },
  });
}

export async function createPayout(
  {manager, accountId, ...path}: Club,
  roundNumber: number,
  personId: string,
  date = getDate(),
): Promise<void> {
  await manager.api.createClubPayout({
    ...path,
    clubPayoutRequest: {
      id: randomUUID(),
      accountId,
      slot: {roundNumber, personId},
      note: `Payout, round ${roundNumber}`,
      date,
    },
  });
}
