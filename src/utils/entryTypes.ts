import type {EntrySummary, EntryType} from '../api/generated';
import type {BadgeProps} from '../components/atoms/Badge';
import type {IconName} from '../components/atoms/Icon';
import type {Tone} from '../constants/colors';
import {i18n} from '../i18n/i18n';
import type {ListedEntry} from '../store/queue/pendingEntries';

export const ENTRY_TYPE_ICONS: Record<EntryType, IconName> = {
  sale: 'cash-plus',
  income: 'tray-arrow-down',
  expense: 'cash-minus',
  payroll: 'calendar-check-outline',
  transfer: 'swap-horizontal',
  bill: 'receipt-text-outline',
  receivable: 'account-cash-outline',
  loan: 'hand-coin-outline',
  repayment: 'cash-refund',
  profit_share: 'chart-pie-outline',
  adjustment: 'scale-balance',
};

const ENTRY_TYPE_TONES: Partial<Record<EntryType, Tone>> = {
  sale: 'positive',
  income: 'positive',
  expense: 'negative',
  payroll: 'negative',
  bill: 'warning',
  receivable: 'warning',
  adjustment: 'neutral',
};

const STATUS_TONES = {
  open: 'warning',
  partially_paid: 'warning',
  paid: 'positive',
  cancelled: 'neutral',
  reversed: 'neutral',
} as const;

export function getEntryTypeName(type: EntryType): string {
  return i18n.t(`entryRow:types.${type}`);
}

/** A reversed entry or a cancelled bill, which no longer counts. */
export function isVoided({status}: EntrySummary): boolean {
  return status === 'reversed' || status === 'cancelled';
}

export function getEntryIcon(entry: EntrySummary): IconName {
  if (entry.reversedEntryId) {
    return 'undo-variant';
  }
  return (entry.category?.icon as IconName) ?? ENTRY_TYPE_ICONS[entry.type];
}

export function getEntryTypeTone(type: EntryType): Tone {
  return ENTRY_TYPE_TONES[type] ?? 'brand';
}

export function getEntryTone(entry: EntrySummary): Tone {
  return isVoided(entry) || entry.reversedEntryId
    ? 'neutral'
    : getEntryTypeTone(entry.type);
}

/** Negative for money out. An entry that moves no money keeps its plain amount. */
export function getSignedCentavos({
  amountCentavos,
  direction,
}: EntrySummary): number {
  return direction === 'out' ? -amountCentavos : amountCentavos;
}

export function findEntryBadge({
  isPending,
  reversedEntryId,
  status,
}: ListedEntry): BadgeProps | undefined {
  if (isPending) {
    return {label: i18n.t('pending'), tone: 'warning'};
  }
  if (reversedEntryId) {
    return {label: i18n.t('entryRow:reversal'), tone: 'neutral'};
  }
  return status === 'posted'
    ? undefined
    : {
        label: i18n.t(`entryRow:statuses.${status}`),
        tone: STATUS_TONES[status],
      };
}

export function getLineName({
  account,
  coveredBy,
  direction,
}: EntrySummary['lines'][number]): string {
  const key = direction === 'out' ? 'entryRow:coveredBy' : 'entryRow:heldBy';
  return account?.name ?? i18n.t(key, {name: coveredBy?.name});
}

function describeLines(lines: EntrySummary['lines']): string {
  return lines.length > 1 ? i18n.t('entryRow:split') : getLineName(lines[0]);
}

/** Where the money moved: "Cash", "Split" or "Cash → GCash"; with no lines, the type. */
export function describeMovement(entry: EntrySummary): string {
  const {lines, type} = entry;
  if (entry.isBalanceCountOffset) {
    return i18n.t('entryRow:alreadyCounted');
  }
  if (lines.length === 0) {
    return getEntryTypeName(type);
  }
  return (['out', 'in'] as const)
    .map(side => lines.filter(({direction}) => direction === side))
    .filter(sideLines => sideLines.length > 0)
    .map(describeLines)
    .join(' → ');
}

/** Who gave the money of a loan or a repayment to whom: "Cash → Ben". */
export function describeDebtMovement(entry: EntrySummary): string {
  const {type, lender, borrower, lines} = entry;
  const names = [lender, borrower].map(
    person => person?.name ?? lines[0]?.account?.name,
  );
  const [source, destination] = type === 'loan' ? names : names.reverse();
  if (source && destination) {
    return `${source} → ${destination}`;
  }
  const key = type === 'loan' ? 'loan' : 'repayment';
  return i18n.t(`entryRow:${key}.${source ? 'from' : 'to'}`, {
    name: source ?? destination,
  });
}
