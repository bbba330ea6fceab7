import {randomUUID} from 'node:crypto';
import type {Direction, Space} from '../src/api/generated';
import {createEntry} from './builders';
import {getDate} from './dates';
import type {SignedInUser} from './signUp';

interface PaymentFields {
  billId: string;
  accountId: string;
  amountCentavos: number;
  /** `in` for a receivable. */
  direction?: Direction;
  date?: string;
}

export async function createBillPayment(
  author: SignedInUser,
  space: Space,
  {
    billId,
    accountId,
    amountCentavos,
    direction = 'out',
    date = getDate(),
  }: PaymentFields,
): Promise<void> {
  await author.api.createBillPayment({
    spaceId: space.id,
    entryId: billId,
    paymentRequest: {
      id: randomUUID(),
      amountCentavos,
      date,
      lines: [{accountId, direction, amountCentavos}],
    },
  });
}

/** Aling Nena owes ₱45, ₱80 and ₱120, oldest first, under three spellings. */
export async function createStoreCredit(
  author: SignedInUser,
  space: Space,
): Promise<void> {
  const debts = [
    ['Aling Nena', 'Pancit', 4_500, -12],
    ['aling nena', 'Adobo and rice', 8_000, -6],
    ['Aling  Nena', 'Sinigang for two', 12_000, -2],
  ] as const;
  for (const [counterparty, note, amountCentavos, dayOffset] of debts) {
    await createEntry(author, space, {
      type: 'receivable',
      counterparty,
      note,
      amountCentavos,
      date: getDate(dayOffset),
    });
  }
}
