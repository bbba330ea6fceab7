import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {ProfitShare} from '../../../api/generated';
import {Amount} from '../../../components/atoms/Amount';
import {Avatar} from '../../../components/atoms/Avatar';
import {Badge} from '../../../components/atoms/Badge';
import {Button} from '../../../components/atoms/Button';
import {Column} from '../../../components/atoms/Column';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {ListRow} from '../../../components/molecules/ListRow';
import {spacing} from '../../../constants/dimensions';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import type {EntryReversal} from '../../../hooks/useReverseEntry';
import {formatDate, formatMonth} from '../../../utils/dates';
import {formatPercent} from '../../../utils/percent';

const AVATAR_SIZE = 24;

interface ProfitShareItemProps {
  share: ProfitShare;
  /** Omitted for a role that cannot reverse. */
  onReverse?: EntryReversal['reverseEntry'];
}

export function ProfitShareItem({
  share,
  onReverse,
}: ProfitShareItemProps): ReactElement {
  const {t} = useTranslation(['profitShare', 'entryRow']);
  const {today} = useCurrentSpace();
  const {id, amountCentavos, isReversed} = share;
  const month = formatMonth(share.month);
  return (
    <Column gap="sm" style={styles.item} testID="profit-share">
      <ListRow
        icon="chart-pie-outline"
        iconTone={isReversed ? 'neutral' : 'brand'}
        title={month}
        subtitle={t('paidOn', {date: formatDate(share.date, today)})}
        struck={isReversed}
        trailing={
          <>
            <Amount centavos={amountCentavos} struck={isReversed} />
            {isReversed ? (
              <Badge tone="neutral" label={t('entryRow:statuses.reversed')} />
            ) : null}
          </>
        }
      />
      {share.payouts.map(({person, ...payout}, index) => (
        <Row key={index} gap="sm" style={styles.payout}>
          <Avatar
            name={person.name}
            photoUrl={person.photoUrl}
            size={AVATAR_SIZE}
          />
          <Text fill variant="caption" color="textMuted">
            {`${person.name} · ${formatPercent(payout.rateBasisPoints)}`}
          </Text>
          <Amount
            size="caption"
            centavos={payout.amountCentavos}
            struck={isReversed}
          />
        </Row>
      ))}
      {onReverse && !isReversed ? (
        <Row justify="flex-end">
          <Button
            variant="text"
            label={t('reverse')}
            accessibilityLabel={t('reverseShare', {month})}
            onPress={() =>
              onReverse({id, amountCentavos, note: t('note', {month})})
            }
          />
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: {paddingBottom: spacing.md},
  payout: {paddingLeft: spacing.sm},
});
