import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '../../../components/atoms/Amount';
import {Avatar} from '../../../components/atoms/Avatar';
import {Badge} from '../../../components/atoms/Badge';
import {IconTile} from '../../../components/atoms/IconTile';
import {Text} from '../../../components/atoms/Text';
import {ListRow} from '../../../components/molecules/ListRow';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {
  ENTRY_TYPE_ICONS,
  findEntryBadge,
  isVoided,
} from '../../../utils/entryTypes';
import {formatCentavos} from '../../../utils/money';
import {
  describeBalance,
  describeHistoryItem,
  getKindName,
  type HistoryItem,
} from '../mappers';

const AUTHOR_AVATAR_SIZE = 18;

interface HistoryRowProps {
  item: HistoryItem;
  /** Names the debt that the running balance belongs to. */
  namesDebt: boolean;
  onPress: () => void;
}

export function HistoryRow({
  item,
  namesDebt,
  onPress,
}: HistoryRowProps): ReactElement {
  const {t} = useTranslation('loans');
  const {space, today} = useCurrentSpace();
  const {entry} = item;
  const isReversed = isVoided(entry);
  const reducesDebt = entry.type === 'repayment' && !isReversed;
  const badge = findEntryBadge(entry);
  const balance = describeBalance(item);
  const subtitle = describeHistoryItem(
    item,
    today,
    namesDebt ? space : undefined,
  );
  // Only a deduction from pay names a person besides the two parties.
  const icon = ENTRY_TYPE_ICONS[entry.person ? 'payroll' : entry.type];
  return (
    <ListRow
      title={entry.note}
      subtitle={subtitle}
      struck={isReversed}
      accessibilityLabel={[
        entry.note,
        getKindName(entry),
        formatCentavos(entry.amountCentavos),
        badge?.label,
        subtitle,
        balance,
        t('person.recordedBy', {name: entry.author.name}),
      ]
        .filter(Boolean)
        .join(', ')}
      leading={
        <IconTile
          icon={isReversed ? 'undo-variant' : icon}
          tone={reducesDebt ? 'positive' : 'brand'}
          corner={
            <Avatar
              name={entry.author.name}
              photoUrl={entry.author.photoUrl}
              size={AUTHOR_AVATAR_SIZE}
            />
          }
        />
      }
      trailing={
        <>
          <Amount
            centavos={entry.amountCentavos}
            color={reducesDebt ? 'positive' : undefined}
            struck={isReversed}
          />
          {balance ? (
            <Text variant="label" color="textMuted" align="right">
              {balance}
            </Text>
          ) : null}
          {badge ? <Badge {...badge} /> : null}
        </>
      }
      onPress={onPress}
    />
  );
}
