import {getDate, getMonthDate} from '../dates';
import {confirmPayDay, createPayRule, createProfitShare} from '../payBuilders';
import type {DemoContext} from './DemoContext';

/** Confirms every due pay day of the eatery except the latest one of `dueRuleId`. */
async function confirmPastPayDays(
  demo: DemoContext,
  dueRuleId: string,
): Promise<void> {
  const {eatery, users} = demo;
  const {duePayDays} = await users.tess.api.getPayroll({spaceId: eatery.id});
  const pastPayDays = duePayDays.filter(
    ({payRuleId, laterPayDates}) =>
      payRuleId !== dueRuleId || laterPayDates.length > 0,
  );
  for (const payDay of pastPayDays) {
    await confirmPayDay(users.tess, eatery, payDay, eatery.accountIds.bank);
  }
  if (pastPayDays.length > 0) {
    await confirmPastPayDays(demo, dueRuleId);
  }
}

/** Three rules with their history, Ana’s pay day due today, and a share of last month’s profit. */
export async function loadPay(demo: DemoContext): Promise<void> {
  const {eatery, users} = demo;
  const {personIds} = eatery;
  const anaRuleId = await createPayRule(users.tess, eatery, personIds.ana, {
    value: 200_000,
    frequency: 'weekly',
    startDate: getDate(-28),
  });
  await createPayRule(users.tess, eatery, personIds.marco, {
    payType: 'sales_share',
    value: 250,
    startDate: getMonthDate(-1, 1),
  });
  await createPayRule(users.tess, eatery, personIds.liza, {
    value: 300_000,
    frequency: 'monthly',
    startDate: getMonthDate(-1, 25),
  });
  await confirmPastPayDays(demo, anaRuleId);
  await createProfitShare(users.tess, eatery, {
    month: getMonthDate(-1, 1).slice(0, 'YYYY-MM'.length),
    amountCentavos: 1_000_000,
    accountId: eatery.accountIds.bank,
    date: getMonthDate(0, 1),
    partners: [
      {personId: personIds.tess, rateBasisPoints: 6_000},
      {personId: personIds.marco, rateBasisPoints: 4_000},
    ],
  });
}
