import type {Stack} from '../stack';
import {loadBills} from './bills';
import {createDemoContext} from './createDemoContext';
import type {DemoContext} from './DemoContext';
import {loadEntries} from './entries';
import {loadInvites} from './groups';
import {loadLoans} from './loans';
import {loadNotifications} from './notifications';
import {loadSavingsClub} from './savingsClub';
import {loadReceipts} from './receipts';
import {loadPay} from './pay';
import {loadSpendingLimits} from './spendingLimits';

/** One loader a feature. They run in this order. */
const FEATURE_LOADERS: ((demo: DemoContext) => Promise<void>)[] = [
  loadEntries,
  loadInvites,
  loadLoans,
  loadBills,
  loadSavingsClub,
  loadReceipts,
  loadPay,
  loadSpendingLimits,
  loadNotifications,
];

/** Fills an empty server through its public API. */
export async function loadDemoData(stack: Stack): Promise<DemoContext> {
  const demo = await createDemoContext(stack);
  for (const loadFeature of FEATURE_LOADERS) {
    await loadFeature(demo);
  }
  return demo;
}
