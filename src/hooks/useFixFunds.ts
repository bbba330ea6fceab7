import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {
  FixFundsChoice,
  FixFundsSheetProps,
} from '../components/organisms/FixFundsSheet';
import type {MoveFundsSheetProps} from '../components/organisms/MoveFundsSheet';
import type {EntryEditorParams} from '../navigation/entryScreens';
import type {CalendarDate} from '../utils/dates';
import {
  getMissingCentavos,
  type FundsMove,
  type Shortfall,
} from '../utils/funds';
import {formatCentavosForInput} from '../utils/money';
import {createPayment} from '../utils/payment';
import type {PostingLine} from '../utils/postingLines';
import {useAccounts} from './useAccounts';
import {useCurrentSpace} from './useCurrentSpace';

/** A posting that an account cannot pay. */
export interface UnfundedPosting {
  shortfall: Shortfall;
  date: CalendarDate;
  lines: PostingLine[];
}

export interface FixFundsOptions {
  /** Changes the form after "Pay from another account" or "Pay with a credit card". */
  onMoveFunds?: (move: FundsMove) => void;
  /** True when the form has split lines, so that a move can be part of the amount. */
  canSplit?: boolean;
}

export interface FixFundsSheets {
  fixFundsSheet: FixFundsSheetProps | null;
  /** `key` changes each time the sheet opens, which resets the sheet's input. */
  moveFundsSheet: {key: number; props: MoveFundsSheetProps} | null;
}

export interface FixFunds extends FixFundsSheets {
  openFixFunds: (posting: UnfundedPosting) => void;
}

type Step = 'closed' | 'choices' | 'move';
type MoveKind = 'account' | 'card';

export function useFixFunds({
  onMoveFunds,
  canSplit = false,
}: FixFundsOptions): FixFunds {
  const {t} = useTranslation('posting');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {spaceId, canManage} = useCurrentSpace();
  const {accounts} = useAccounts(spaceId);
  const [posting, setPosting] = useState<UnfundedPosting | null>(null);
  const [step, setStep] = useState<Step>('closed');
  const [move, setMove] = useState<{kind: MoveKind; key: number}>({
    kind: 'account',
    key: 0,
  });

  function openFixFunds(unfundedPosting: UnfundedPosting): void {
    setPosting(unfundedPosting);
    setStep('choices');
  }

  if (!posting) {
    return {openFixFunds, fixFundsSheet: null, moveFundsSheet: null};
  }

  const {shortfall, date, lines} = posting;
  const payers = accounts
    .filter(({id}) => id !== shortfall.accountId)
    .filter(
      ({id}) =>
        !lines.some(line => line.accountId === id && line.direction === 'in'),
    )
    .sort((first, second) => second.balanceCentavos - first.balanceCentavos);
  const candidates = {
    account: payers.filter(({kind}) => kind !== 'credit'),
    card: payers.filter(({kind}) => kind === 'credit'),
  };
  // After the account form closes with nothing added, the four choices show again.
  const canMove = candidates[move.kind].length > 0;
  const isMoving = step === 'move' && canMove;

  function buildSubEntry(choice: 'transfer' | 'income'): EntryEditorParams {
    const missingCentavos = getMissingCentavos(shortfall);
    const prefill = {
      amount: formatCentavosForInput(missingCentavos),
      date,
      payment: createPayment(shortfall.accountId),
    };
    if (choice === 'income') {
      return {type: 'income', prefill, typeChoices: ['sale', 'income']};
    }
    const source = candidates.account.find(
      ({balanceCentavos}) => balanceCentavos >= missingCentavos,
    );
    const transfer = source
      ? {payment: createPayment(source.id), destinationId: shortfall.accountId}
      : {transferKind: 'in' as const};
    const note = t('fixFunds.transferNote', {account: shortfall.accountName});
    return {
      type: 'transfer',
      prefill: {...prefill, ...transfer, note},
      typeChoices: ['transfer'],
    };
  }

  function applyChoice(choice: FixFundsChoice): void {
    if (choice === 'transfer' || choice === 'income') {
      setStep('closed');
      navigation.dispatch(
        StackActions.push('EntryEditor', buildSubEntry(choice)),
      );
      return;
    }
    setStep('move');
    setMove({kind: choice, key: move.key + 1});
    if (candidates[choice].length === 0) {
      navigation.navigate('AccountEditor', {
        kind: choice === 'card' ? 'credit' : 'ewallet',
      });
    }
  }

  return {
    openFixFunds,
    fixFundsSheet: {
      visible: isFocused && step !== 'closed' && !isMoving,
      shortfall,
      otherAccounts: candidates.account,
      cards: candidates.card,
      canAddAccount: canManage,
      onChoose: applyChoice,
      onClose: () => setStep('closed'),
    },
    moveFundsSheet: canMove
      ? {
          key: move.key,
          props: {
            visible: isFocused && isMoving,
            title: t(`fixFunds.${move.kind}`),
            shortfall,
            candidates: candidates[move.kind],
            canSplit,
            onConfirm: fundsMove => {
              setStep('closed');
              onMoveFunds?.(fundsMove);
            },
            onClose: () => setStep('choices'),
          },
        }
      : null,
  };
}
