import {createContext, useContext} from 'react';

export interface ConfirmOptions {
  title: string;
  /** Names the consequence. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to true when the user confirms and to false on any dismissal. */
export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm requires an OverlayProvider ancestor');
  }
  return confirm;
}
