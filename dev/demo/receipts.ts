import {randomUUID} from 'node:crypto';
import {createEntry} from '../builders';
import {getDate} from '../dates';
import {drawReceipt, type ReceiptContent} from '../drawReceipt';
import type {DemoContext} from './DemoContext';

export const DEMO_RECEIPTS: ReceiptContent[] = [
  {
    store: 'Aling Nena Grocery',
    date: getDate(),
    items: [
      ['Rice 10 kg', 52_000],
      ['Cooking oil', 18_500],
      ['Soy sauce', 6_400],
      ['Vinegar', 4_800],
      ['Eggs 1 tray', 24_000],
      ['Sugar 1 kg', 8_300],
    ],
  },
  {
    store: 'Mang Ben Poultry',
    date: getDate(),
    items: [
      ['Chicken 2 kg', 38_000],
      ['Liver', 9_000],
    ],
  },
];

export async function loadReceipts({
  users,
  eatery,
}: DemoContext): Promise<void> {
  const entryId = await createEntry(users.ana, eatery, {
    type: 'expense',
    note: 'Groceries and chicken',
    amountCentavos: 161_000,
    accountId: eatery.accountIds.cash,
    categoryId: eatery.categoryIds.Stock,
  });
  for (const content of DEMO_RECEIPTS) {
    await users.ana.api.addReceipt({
      spaceId: eatery.id,
      entryId,
      receiptId: randomUUID(),
      photoUpload: {photo: new File([drawReceipt(content)], 'receipt.png')},
    });
  }
}
