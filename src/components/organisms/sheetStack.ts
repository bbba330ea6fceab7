import {
  createContext,
  useContext,
  useEffect,
  useId,
  type Dispatch,
  type ReactNode,
} from 'react';

// iOS presents a modal only from the topmost one, and not while another is
// closing. The stack delays an opening sheet and tracks which one is on top.

export type SheetPhase = 'waiting' | 'open' | 'closing';

export interface SheetRecord {
  id: string;
  phase: SheetPhase;
  isConfirmation: boolean;
}

export type SheetAction =
  | {type: 'request'; id: string; isConfirmation: boolean}
  | {type: 'open' | 'close' | 'remove'; id: string};

export function reduceSheets(
  sheets: SheetRecord[],
  action: SheetAction,
): SheetRecord[] {
  const sheet = sheets.find(({id}) => id === action.id);
  const others = sheets.filter(({id}) => id !== action.id);
  if (action.type === 'request') {
    const {id, isConfirmation} = action;
    return [...others, {id, isConfirmation, phase: sheet ? 'open' : 'waiting'}];
  }
  if (!sheet) {
    return sheets;
  }
  if (action.type === 'open') {
    return [...others, {...sheet, phase: 'open'}];
  }
  return action.type === 'close' && sheet.phase !== 'waiting'
    ? [...others, {...sheet, phase: 'closing'}]
    : others;
}

/** The sheet that must present the confirmation; undefined for the app root. */
export function findHostId(sheets: SheetRecord[]): string | undefined {
  return sheets
    .filter(sheet => sheet.phase === 'open' && !sheet.isConfirmation)
    .pop()?.id;
}

export interface SheetStack {
  sheets: SheetRecord[];
  dispatch: Dispatch<SheetAction>;
  confirmation: ReactNode;
}

export const SheetStackContext = createContext<SheetStack | null>(null);

export interface SheetPresentation {
  phase: SheetPhase | undefined;
  hostedConfirmation: ReactNode;
  markHidden: () => void;
}

export function useSheetPresentation(
  visible: boolean,
  isConfirmation: boolean,
): SheetPresentation {
  const stack = useContext(SheetStackContext);
  if (!stack) {
    throw new Error('Sheet requires an OverlayProvider ancestor');
  }
  const {sheets, dispatch, confirmation} = stack;
  const id = useId();
  const phase = sheets.find(sheet => sheet.id === id)?.phase;
  const canOpen =
    phase === 'waiting' && sheets.every(sheet => sheet.phase !== 'closing');

  useEffect(() => {
    if (!visible) {
      return undefined;
    }
    dispatch({type: 'request', id, isConfirmation});
    return () => dispatch({type: 'close', id});
  }, [visible, id, isConfirmation, dispatch]);

  useEffect(() => {
    if (canOpen) {
      dispatch({type: 'open', id});
    }
  }, [canOpen, id, dispatch]);

  useEffect(() => () => dispatch({type: 'remove', id}), [id, dispatch]);

  return {
    phase,
    hostedConfirmation: findHostId(sheets) === id ? confirmation : null,
    markHidden: () => dispatch({type: 'remove', id}),
  };
}
