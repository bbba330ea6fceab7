import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../components/atoms/Icon';
import {Text} from '../../components/atoms/Text';
import {ListCard} from '../../components/molecules/ListCard';
import {ListRow} from '../../components/molecules/ListRow';
import {SectionHeader} from '../../components/molecules/SectionHeader';
import {QueryState} from '../../components/organisms/QueryState';
import {SpendingLimitRow} from '../../components/organisms/SpendingLimitRow';
import {StackScreen} from '../../components/templates/StackScreen';
import {LimitSheet, type LimitTarget} from './partials/LimitSheet';
import {useSpendingLimitsScreen} from './useSpendingLimitsScreen';

export function SpendingLimitsScreen(): ReactElement {
  const {t} = useTranslation('reports');
  const query = useSpendingLimitsScreen();
  // The target outlives the sheet's visibility, so its content stays during the closing animation.
  const [target, setTarget] = useState<LimitTarget>();
  const [isSheetVisible, setSheetVisible] = useState(false);

  function editLimit(nextTarget: LimitTarget): void {
    setTarget({...nextTarget});
    setSheetVisible(true);
  }

  return (
    <StackScreen title={t('limits.title')} onRefresh={query.refetch}>
      <Text color="textMuted">{t('limits.introduction')}</Text>
      <QueryState query={query}>
        {({limits, unlimitedCategories}) => (
          <>
            {limits.length > 0 ? (
              <>
                <SectionHeader title={t('limits.thisMonth')} />
                <ListCard>
                  {limits.map(limit => (
                    <SpendingLimitRow
                      key={limit.categoryId}
                      limit={limit}
                      onPress={() => editLimit(limit)}
                    />
                  ))}
                </ListCard>
              </>
            ) : null}
            {unlimitedCategories.length > 0 ? (
              <>
                <SectionHeader title={t('limits.unlimited')} />
                <ListCard>
                  {unlimitedCategories.map(({id, name, icon}) => (
                    <ListRow
                      key={id}
                      icon={icon as IconName}
                      title={name}
                      onPress={() =>
                        editLimit({categoryId: id, categoryName: name})
                      }
                    />
                  ))}
                </ListCard>
              </>
            ) : null}
          </>
        )}
      </QueryState>
      {target ? (
        <LimitSheet
          target={target}
          visible={isSheetVisible}
          onClose={() => setSheetVisible(false)}
        />
      ) : null}
    </StackScreen>
  );
}
