import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {IconButton} from '../../components/atoms/IconButton';
import {Text} from '../../components/atoms/Text';
import {EmptyState} from '../../components/molecules/EmptyState';
import {StackScreen} from '../../components/templates/StackScreen';
import {useScreenListProps} from '../../hooks/useScreenListProps';
import {spacing} from '../../constants/dimensions';
import {RefusedItemCard} from './partials/RefusedItemCard';
import {useNeedsAttentionScreen} from './useNeedsAttentionScreen';

export function NeedsAttentionScreen(): ReactElement {
  const {t} = useTranslation(['needsAttention', 'common']);
  const navigation = useNavigation();
  const {items, shareItems, ...actions} = useNeedsAttentionScreen();
  const listProps = useScreenListProps();
  const hasItems = items.length > 0;
  return (
    <StackScreen
      title={t('title')}
      scrollable={false}
      actions={
        hasItems ? (
          <IconButton
            icon="share-variant-outline"
            label={t('share')}
            onPress={shareItems}
          />
        ) : null
      }>
      <FlatList
        {...listProps}
        contentContainerStyle={[
          listProps.contentContainerStyle,
          {gap: spacing.md},
        ]}
        data={items}
        keyExtractor={item => item.operation.id}
        renderItem={({item}) => <RefusedItemCard item={item} {...actions} />}
        ListHeaderComponent={
          hasItems ? <Text color="textMuted">{t('intro')}</Text> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="check-circle-outline"
            tone="positive"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{label: t('common:done'), onPress: navigation.goBack}}
          />
        }
      />
    </StackScreen>
  );
}
