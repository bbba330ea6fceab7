import type {Operation} from '../../store/queue/types';
import {
  convertStatedBalance,
  getStatedCentavos,
} from '../../utils/accountBalances';
import {formatCentavosForInput} from '../../utils/money';
import type {AccountFormOutput} from './schema';

export function buildCreateAccountOperation(
  id: string,
  spaceId: string,
  values: AccountFormOutput,
): Operation {
  const {name, kind, date: openingDate} = values;
  const statedCentavos = getStatedCentavos(kind, values);
  const balanceCentavos = convertStatedBalance(kind, statedCentavos);
  const account = {id, name, kind, openingDate};
  return {
    id,
    spaceId,
    request: {
      endpoint: 'createAccount',
      args: {
        spaceId,
        createAccountRequest: {
          ...account,
          openingBalanceCentavos: statedCentavos,
        },
      },
    },
    preview: {
      account: {
        ...account,
        balanceCentavos,
        openingBalanceCentavos: balanceCentavos,
        lastCountDate: openingDate,
        isArchived: false,
        version: 1,
      },
    },
    editRoute: {
      name: 'AccountEditor',
      params: {
        ...values,
        balance: formatCentavosForInput(values.balance),
        accountId: id,
      },
    },
  };
}
