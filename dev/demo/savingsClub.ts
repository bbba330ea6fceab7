import {randomUUID} from 'node:crypto';
import {addMember, createGroup} from '../builders';
import {createClub, createContribution, createPayout} from '../clubBuilders';
import {getDate} from '../dates';
import {createPerson} from '../loanBuilders';
import type {DemoContext} from './DemoContext';

export const CLUB_NAME = 'Office Paluwagan';
const CONTRIBUTION_CENTAVOS = 100_000;

function getRoundDate(roundNumber: number): string {
  return getDate(7 * (roundNumber - 3));
}

/** A weekly cycle whose third round is today, with a swap and a covered contribution. */
export async function loadSavingsClub({users}: DemoContext): Promise<void> {
  const group = await createGroup(users.tess, CLUB_NAME, 'savings_club');
  const tess = group.personId;
  const ana = (await addMember(users.tess, group, users.ana, 'add')).personId;
  const liza = (await addMember(users.tess, group, users.liza, 'view'))
    .personId;
  const ben = await createPerson(users.tess, group, 'Ben');
  const cora = await createPerson(users.tess, group, 'Cora');
  const club = await createClub(users.tess, group, {
    contributionCentavos: CONTRIBUTION_CENTAVOS,
    startDate: getRoundDate(1),
    personIds: [tess, ana, liza, cora, ben],
  });
  await users.tess.api.swapClubSlots({
    spaceId: group.id,
    cycleId: club.cycleId,
    swapClubSlotsRequest: {
      id: randomUUID(),
      first: {roundNumber: 5, personId: ben},
      second: {roundNumber: 4, personId: cora},
    },
  });

  async function collectFrom(
    personIds: string[],
    roundNumber: number,
  ): Promise<void> {
    for (const personId of personIds) {
      await createContribution(club, {
        personId,
        coveredByPersonId: personId === ben && roundNumber === 2 ? ana : null,
        amountCentavos: CONTRIBUTION_CENTAVOS,
        date: getRoundDate(roundNumber),
      });
    }
  }

  for (const [index, recipientId] of [tess, ana].entries()) {
    await collectFrom([tess, ana, liza, ben, cora], index + 1);
    await createPayout(club, index + 1, recipientId, getRoundDate(index + 1));
  }
  await collectFrom([tess, ana, liza], 3);
  await createContribution(club, {personId: ben, amountCentavos: 50_000});
}
