import type {ReactElement} from 'react';

import {i18n} from '../../i18n/i18n';
import type {ListedEntry} from '../../store/queue/pendingEntries';
import {formatRelativeDate, type CalendarDate} from '../../utils/dates';
import {
  describeDebtMovement,
  describeMovement,
  findEntryBadge,
  getEntryIcon,
  getEntryTone,
  getEntryTypeName,
  getSignedCentavos,
  isVoided,
} from '../../utils/entryTypes';
import {isLoanEntry} from '../../utils/loanPairs';
import {formatCentavos} from '../../utils/money';
import {Amount} from '../atoms/Amount';
import {Avatar} from '../atoms/Avatar';
import {Badge} from '../atoms/Badge';
import {Icon} from '../atoms/Icon';
import {IconTile} from '../atoms/IconTile';
import {Text} from '../atoms/Text';
import {ListRow} from '../molecules/ListRow';

const AVATAR_SIZE = 18;
const MARKER_SIZE = 16;
const NO_BREAK_SPACE = '\u00a0';

export interface EntryRowProps {
  entry: ListedEntry;
  today: CalendarDate;
  /** Names the author, whose avatar always shows. */
  showsAuthor?: boolean;
  /** False in a list that is grouped by day. */
  showsDate?: boolean;
  /** Replaces the entry's amount, such as with its effect on one account. */
  signedCentavos?: number;
  /** A line under the amount, such as a running balance. */
  caption?: string;
  onPress?: () => void;
}

export function EntryRow({
  entry,
  today,
  showsAuthor = false,
  showsDate = true,
  signedCentavos,
  caption,
  onPress,
}: EntryRowProps): ReactElement {
  const {author, note} = entry;
  const hasReceipt = entry.receipts.length > 0;
  const badge = findEntryBadge(entry);
  const centavos = signedCentavos ?? getSignedCentavos(entry);
  const isSigned = signedCentavos !== undefined || entry.direction !== null;
  const subtitle = [
    entry.person?.name ?? (showsAuthor ? author.name : entry.counterparty),
    isLoanEntry(entry) && !entry.person
      ? describeDebtMovement(entry)
      : describeMovement(entry),
    showsDate &&
      formatRelativeDate(entry.date, today).replaceAll(' ', NO_BREAK_SPACE),
  ]
    .filter(Boolean)
    .join(' · ');
  const accessibilityLabel = [
    note,
    getEntryTypeName(entry.type),
    formatCentavos(centavos, {showPlusSign: isSigned}),
    badge?.label,
    subtitle,
    caption,
    hasReceipt && i18n.t('receipts:marker'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <ListRow
      title={note}
      subtitle={subtitle}
      struck={isVoided(entry)}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      leading={
        <IconTile
          icon={getEntryIcon(entry)}
          tone={getEntryTone(entry)}
          corner={
            <Avatar
              name={author.name}
              photoUrl={author.photoUrl}
              size={AVATAR_SIZE}
            />
          }
        />
      }
      trailing={
        <>
          <Amount
            centavos={centavos}
            signed={isSigned}
            struck={isVoided(entry)}
          />
          {caption ? (
            <Text variant="label" color="textMuted" align="right">
              {caption}
            </Text>
          ) : null}
          {badge ? <Badge {...badge} /> : null}
          {hasReceipt ? (
            <Icon name="paperclip" size={MARKER_SIZE} color="textMuted" />
          ) : null}
        </>
      }
    />
  );
}
