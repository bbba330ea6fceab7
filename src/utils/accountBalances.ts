import type {Account} from '../api/generated';

/** Only a credit card may be below zero. */
export function isOverdrawn({kind, balanceCentavos}: Account): boolean {
  return kind !== 'credit' && balanceCentavos < 0;
}

/**
 * Converts a signed balance to the figure that a user states, and back: a
 * card's is the amount owed, so its sign is the opposite.
 */
export function convertStatedBalance(
  kind: Account['kind'],
  centavos: number,
): number {
  return kind === 'credit' && centavos !== 0 ? -centavos : centavos;
}

export interface StatedBalanceInput {
  balance: number;
  isInCredit: boolean;
}

/** The figure that the API takes: negative for a card that is in credit. */
export function getStatedCentavos(
  kind: Account['kind'],
  {balance, isInCredit}: StatedBalanceInput,
): number {
  return isInCredit ? convertStatedBalance(kind, balance) : balance;
}

export interface DisplayedBalance {
  /** A key under `states` in accounts.json. */
  state: 'balance' | 'overdrawn' | 'owed' | 'inCredit';
  centavos: number;
}

/** A card shows an unsigned amount, with a word for its direction. */
export function getDisplayedBalance(account: Account): DisplayedBalance {
  const {kind, balanceCentavos} = account;
  if (kind === 'credit') {
    const state = balanceCentavos > 0 ? 'inCredit' : 'owed';
    return {state, centavos: Math.abs(balanceCentavos)};
  }
  const state = isOverdrawn(account) ? 'overdrawn' : 'balance';
  return {state, centavos: balanceCentavos};
}
