import type {
  LoanItem,
  PersonLoans,
  PersonSummary,
  Space,
} from '../../api/generated';
import {i18n} from '../../i18n/i18n';
import {formatDate, type CalendarDate} from '../../utils/dates';
import {listOpenDebts} from '../../utils/loanPairs';
import {
  describeDebt,
  describeDueDate,
  namePair,
  type DebtParties,
} from '../../utils/loanWording';
import {formatCentavos} from '../../utils/money';
import {describeBalance, getKindName, hasBothDirections} from './mappers';

export interface StatementSource extends Pick<PersonLoans, 'pair' | 'history'> {
  hasOlderHistory: boolean;
  space: Space;
  /** Stands for a Personal space, because "you" would mean the statement's reader. */
  owner: PersonSummary;
  today: CalendarDate;
}

/** A plain-text statement: the balances, then the unreversed entries, oldest first. */
export function buildStatement({
  pair,
  history,
  hasOlderHistory,
  space,
  owner,
  today,
}: StatementSource): string {
  function nameSpace({lender, borrower}: DebtParties): DebtParties {
    return space.purpose
      ? {lender, borrower}
      : {lender: lender ?? owner, borrower: borrower ?? owner};
  }

  const debtLines = listOpenDebts(pair).map(debt => {
    const line = i18n.t('loans:statement.debtLine', {
      debt: describeDebt(nameSpace(debt), space),
      amount: formatCentavos(debt.outstandingCentavos),
    });
    return debt.nextDueDate
      ? `${line} (${describeDueDate(debt.nextDueDate, today).label})`
      : line;
  });

  const activeItems = history.filter(
    ({balanceCentavos}) => balanceCentavos !== null,
  );
  const viewpoint = hasBothDirections(activeItems) ? space : undefined;
  function formatEntryLine({entry, ...figures}: LoanItem): string {
    return i18n.t('loans:statement.entryLine', {
      date: formatDate(entry.date),
      kind: getKindName(entry),
      amount: formatCentavos(entry.amountCentavos),
      note: entry.note,
      balance: describeBalance(
        {...figures, entry: {...entry, ...nameSpace(entry)}},
        viewpoint,
      ),
    });
  }

  return [
    [
      i18n.t('loans:statement.heading', {date: formatDate(today)}),
      `${space.purpose ? space.name : owner.name} · ${namePair(pair)}`,
    ],
    debtLines.length > 0 ? debtLines : [i18n.t('loans:person.settled')],
    hasOlderHistory ? [i18n.t('loans:statement.truncated')] : [],
    activeItems.map(formatEntryLine).reverse(),
  ]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
