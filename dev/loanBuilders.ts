import {randomUUID} from 'node:crypto';
import type {DebtRequest, Space} from '../src/api/generated';
import {getDate} from './dates';
import type {SignedInUser} from './signUp';

/** An omitted party is the space, and the default date is today. */
export type DebtFields = Pick<DebtRequest, 'amountCentavos' | 'note'> &
  Partial<DebtRequest>;

/** Adds a name-only person and returns their id. */
export async function createPerson(
  author: SignedInUser,
  space: Space,
  name: string,
): Promise<string> {
  const person = await author.api.createPerson({
    spaceId: space.id,
    createPersonRequest: {id: randomUUID(), name},
  });
  return person.id;
}

async function postDebt(
  endpoint: 'createLoan' | 'createRepayment',
  author: SignedInUser,
  space: Space,
  fields: DebtFields,
): Promise<string> {
  const debtRequest = {id: randomUUID(), date: getDate(), ...fields};
  await author.api[endpoint]({spaceId: space.id, debtRequest});
  return debtRequest.id;
}

export const createLoan = postDebt.bind(null, 'createLoan');
export const createRepayment = postDebt.bind(null, 'createRepayment');
