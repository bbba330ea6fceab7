import type {ReactElement} from 'react';

import type {PostingState} from '../../hooks/usePosting';
import {BalanceCountSheet} from './BalanceCountSheet';
import {FixFundsSheet} from './FixFundsSheet';
import {MoveFundsSheet} from './MoveFundsSheet';

/** The questions that `usePosting` can ask before it saves. */
export function PostingSheets({
  posting,
}: {
  posting: PostingState;
}): ReactElement {
  const {balanceCountSheet, fixFundsSheet, moveFundsSheet} = posting;
  return (
    <>
      {balanceCountSheet ? <BalanceCountSheet {...balanceCountSheet} /> : null}
      {fixFundsSheet ? <FixFundsSheet {...fixFundsSheet} /> : null}
      {moveFundsSheet ? (
        <MoveFundsSheet {...moveFundsSheet.props} key={moveFundsSheet.key} />
      ) : null}
    </>
  );
}
