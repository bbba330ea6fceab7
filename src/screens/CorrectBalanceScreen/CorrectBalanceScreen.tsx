import type {ReactElement} from 'react';

import type {RootScreenProps} from '../../navigation/rootStack';
import {AccountLoader} from '../AccountDetailScreen/partials/AccountLoader';
import {CorrectionForm} from './partials/CorrectionForm';

export function CorrectBalanceScreen({
  route: {params},
}: RootScreenProps<'CorrectBalance'>): ReactElement {
  return (
    <AccountLoader accountId={params.accountId}>
      {account => <CorrectionForm account={account} params={params} />}
    </AccountLoader>
  );
}
