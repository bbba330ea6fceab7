import {randomUUID} from 'node:crypto';
import dayjs from 'dayjs';
import type {
  CreateProfitShareRequest,
  DuePayDay,
  PayTerms,
  Space,
} from '../src/api/generated';
import {getDate} from './dates';
import type {SignedInUser} from './signUp';

/** Adds a rule, by default ₱4,000.00 every 15 days from today, and returns its id. */
export async function createPayRule(
  manager: SignedInUser,
  space: Space,
  personId: string,
  terms: Partial<PayTerms> = {},
): Promise<string> {
  const id = randomUUID();
  await manager.api.createPayRule({
    spaceId: space.id,
    createPayRuleRequest: {
      id,
      personId,
      terms: {
        payType: 'fixed',
        value: 400_000,
        frequency: 'semimonthly',
        startDate: getDate(),
        ...terms,
      },
    },
  });
  return id;
}

/** Confirms a pay day, dated on that day. */
export async function confirmPayDay(
  manager: SignedInUser,
  space: Space,
  {payRuleId, payDate, grossCentavos}: DuePayDay,
  accountId: string,
  deductionCentavos = 0,
): Promise<void> {
  await manager.api.confirmPayDay({
    spaceId: space.id,
    payRuleId,
    confirmPayDayRequest: {
      id: randomUUID(),
      payDate,
      date: payDate,
      grossCentavos,
      deductionCentavos,
      accountId,
      note: `Pay for ${dayjs(payDate).format('MMM D')}`,
    },
  });
}

export async function createProfitShare(
  manager: SignedInUser,
  space: Space,
  share: Omit<CreateProfitShareRequest, 'id' | 'note'>,
): Promise<void> {
  const note = `Profit share for ${dayjs(share.month).format('MMMM YYYY')}`;
  await manager.api.createProfitShare({
    spaceId: space.id,
    createProfitShareRequest: {...share, id: randomUUID(), note},
  });
}
