import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Amount} from '../../../components/atoms/Amount';
import {Button} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {Banner} from '../../../components/molecules/Banner';
import {ListRow} from '../../../components/molecules/ListRow';
import {spacing} from '../../../constants/dimensions';
import type {RefusedItem} from '../mappers';
import type {RefusedItemActions} from '../useNeedsAttentionScreen';

interface RefusedItemCardProps extends RefusedItemActions {
  item: RefusedItem;
}

export function RefusedItemCard({
  item,
  editItem,
  resendItem,
  discardItem,
}: RefusedItemCardProps): ReactElement {
  const {t} = useTranslation(['needsAttention', 'common']);
  const {amountCentavos, blockedCount, icon, reason, subtitle, title} = item;
  return (
    <Card gap="sm" style={styles.card}>
      <ListRow
        icon={icon}
        iconTone="neutral"
        title={title}
        subtitle={subtitle}
        trailing={
          amountCentavos === undefined ? null : (
            <Amount centavos={amountCentavos} />
          )
        }
      />
      <Banner tone="negative" message={reason} />
      {blockedCount > 0 ? (
        <Text variant="caption" color="textMuted">
          {t('blocked', {count: blockedCount})}
        </Text>
      ) : null}
      {item.canEdit ? (
        <Button
          size="small"
          label={t('common:edit')}
          onPress={() => editItem(item)}
        />
      ) : null}
      <Row gap="sm" align="stretch">
        <Button
          fill
          size="small"
          variant="secondary"
          label={t(item.operation.isUndone ? 'dismiss' : 'discard')}
          onPress={() => discardItem(item)}
        />
        {item.canResend ? (
          <Button
            fill
            size="small"
            variant="secondary"
            label={t('common:retry')}
            onPress={() => resendItem(item)}
          />
        ) : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.xs},
});
