import {getErrorMessage} from '../../api/errors';
import type {PersonSummary, Space} from '../../api/generated';
import type {IconName} from '../../components/atoms/Icon';
import {i18n} from '../../i18n/i18n';
import {isRefused, isUpload} from '../../store/queue/operations';
import {toListedEntry} from '../../store/queue/pendingEntries';
import type {QueuedOperation} from '../../store/queue/types';
import {formatDate} from '../../utils/dates';
import {
  describeMovement,
  getEntryIcon,
  getEntryTypeName,
} from '../../utils/entryTypes';
import {formatCentavos} from '../../utils/money';
import {getSpaceName} from '../../utils/spaces';

interface Description {
  icon: IconName;
  title: string;
  details: (string | null)[];
  amountCentavos?: number;
}

export interface RefusedItem extends Omit<Description, 'details'> {
  operation: QueuedOperation;
  subtitle: string;
  reason: string;
  /** The number of pending entries that wait for this one. */
  blockedCount: number;
  canEdit: boolean;
  canResend: boolean;
}

function describeOperation(
  operation: QueuedOperation,
  author: PersonSummary,
): Description {
  const {account, entry: entryPreview, person, receipt} = operation.preview;
  if (entryPreview) {
    const entry = toListedEntry(operation, entryPreview, author);
    return {
      icon: getEntryIcon(entry),
      title: entry.note,
      amountCentavos: entry.amountCentavos,
      details: [
        getEntryTypeName(entry.type),
        entry.counterparty ??
          entry.borrower?.name ??
          entry.lender?.name ??
          null,
        entry.lines.length > 0 ? describeMovement(entry) : null,
        formatDate(entry.date),
      ],
    };
  }
  if (account) {
    return {
      icon: 'wallet-outline',
      title: account.name,
      amountCentavos: account.balanceCentavos,
      details: [i18n.t('needsAttention:newAccount')],
    };
  }
  return person
    ? {
        icon: 'account-outline',
        title: person.name,
        details: [i18n.t('needsAttention:newPerson')],
      }
    : {
        icon: 'receipt-text-outline',
        title: i18n.t('needsAttention:receiptPhoto'),
        details: [receipt?.entryNote ?? null],
      };
}

function describeReason(
  {error, isUndone}: QueuedOperation,
  isMember: boolean,
): string {
  const reason = isMember
    ? getErrorMessage(error)
    : i18n.t('needsAttention:notMember');
  return isUndone ? i18n.t('needsAttention:undoRefused', {reason}) : reason;
}

export function listRefusedItems(
  queue: QueuedOperation[],
  spaces: Space[],
  author: PersonSummary,
): RefusedItem[] {
  return queue.filter(isRefused).map(operation => {
    const space = spaces.find(({id}) => id === operation.spaceId);
    const {details, ...description} = describeOperation(operation, author);
    const canResend =
      space !== undefined && space.role !== 'view' && !operation.isUndone;
    return {
      ...description,
      operation,
      subtitle: [space ? getSpaceName(space) : operation.spaceName, ...details]
        .filter(Boolean)
        .join(' · '),
      reason: describeReason(operation, space !== undefined),
      blockedCount: queue.filter(
        other => !isUpload(other) && other.dependsOn.includes(operation.id),
      ).length,
      canEdit: canResend && operation.editRoute !== undefined,
      canResend,
    };
  });
}

/** The list as a message that a manager can record from. */
export function formatShareText(items: RefusedItem[]): string {
  const paragraphs = items.map(({amountCentavos, reason, subtitle, title}) =>
    [
      amountCentavos === undefined
        ? title
        : `${title}: ${formatCentavos(amountCentavos)}`,
      subtitle,
      reason,
    ].join('\n'),
  );
  return [i18n.t('needsAttention:shareTitle'), ...paragraphs].join('\n\n');
}
