import type {
  EntryDetail,
  EntryEvent,
  EntryLine,
  EntrySummary,
  PersonSummary,
} from '../../api/generated';
import type {IconName} from '../../components/atoms/Icon';
import {i18n} from '../../i18n/i18n';
import type {ListedEntry} from '../../store/queue/pendingEntries';
import {formatDateWithDay, type CalendarDate} from '../../utils/dates';
import {getEntryIcon} from '../../utils/entryTypes';
import {formatCentavos} from '../../utils/money';
import {isUnpaidType} from '../EntryEditorScreen/entryForm';

type FactName =
  | 'date'
  | 'dueDate'
  | 'category'
  | 'counterparty'
  | 'person'
  | 'lender'
  | 'borrower'
  | 'paid';

export interface Fact {
  name: FactName;
  icon: IconName;
  value: string;
}

export interface HistoryEvent extends EntryEvent {
  name: 'added' | 'edited' | 'cancelled' | 'reversed';
}

/** The facts that `entry` has. `spaceName` stands for a loan party that is the space. */
export function listFacts(
  entry: EntrySummary,
  today: CalendarDate,
  spaceName: string,
): Fact[] {
  const isDebt = entry.type === 'loan' || entry.type === 'repayment';
  const getPartyName = (party: PersonSummary | null): string | null =>
    isDebt ? (party?.name ?? spaceName) : null;
  const paid =
    isUnpaidType(entry.type) && entry.paidCentavos > 0
      ? formatCentavos(entry.paidCentavos)
      : null;
  const facts: [FactName, IconName, string | null | undefined][] = [
    ['lender', 'hand-coin-outline', getPartyName(entry.lender)],
    ['borrower', 'account-outline', getPartyName(entry.borrower)],
    ['person', 'account-outline', isDebt ? null : entry.person?.name],
    ['counterparty', 'account-outline', entry.counterparty],
    ['date', 'calendar-blank-outline', formatDateWithDay(entry.date, today)],
    [
      'dueDate',
      'calendar-clock-outline',
      entry.dueDate && formatDateWithDay(entry.dueDate, today),
    ],
    ['category', getEntryIcon(entry), entry.category?.name],
    ['paid', 'cash-check', paid],
  ];
  return facts.flatMap(([name, icon, value]) =>
    value ? {name, icon, value} : [],
  );
}

export function describeLine({
  account,
  direction,
  isWaived,
}: EntryLine): string {
  if (account) {
    return i18n.t(`entryDetail:lines.${direction}`);
  }
  return isWaived
    ? i18n.t('posting:split.waive')
    : i18n.t('entryDetail:lines.loan');
}

/** Explains an entry that is not an ordinary saved one. */
export function findNotice(entry: ListedEntry): string | undefined {
  if (entry.isPending) {
    return i18n.t('entryRow:pendingNotice');
  }
  if (entry.reversedEntryId) {
    return i18n.t('entryDetail:notices.mirror');
  }
  if (entry.status === 'reversed') {
    return i18n.t('entryDetail:notices.reversed');
  }
  return entry.isBalanceCountOffset
    ? i18n.t('entryDetail:notices.offset')
    : undefined;
}

export function listHistoryEvents(detail: EntryDetail): HistoryEvent[] {
  const {author, createdAt} = detail.entry;
  const changes = (['edited', 'cancelled', 'reversed'] as const).flatMap(
    name => {
      const event = detail[name];
      return event ? {name, ...event} : [];
    },
  );
  return [{name: 'added', by: author, at: createdAt}, ...changes];
}
