import type {Account} from '../../api/generated';
import {i18n} from '../../i18n/i18n';
import {ACCOUNT_ICONS} from '../../utils/accounts';
import {formatCentavos} from '../../utils/money';
import type {Option} from './OptionSheet';

/** An account with its balance, as a row of a picker. */
export function toAccountOption({
  id,
  name,
  kind,
  balanceCentavos,
}: Account): Option<string> {
  const isOwed = kind === 'credit' && balanceCentavos <= 0;
  return {
    value: id,
    label: name,
    icon: ACCOUNT_ICONS[kind],
    subtitle: isOwed
      ? i18n.t('posting:owed', {amount: formatCentavos(-balanceCentavos)})
      : formatCentavos(balanceCentavos),
  };
}
