import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {PayRule} from '../../../api/generated';
import {Avatar} from '../../../components/atoms/Avatar';
import {ListCard} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {describeRule} from '../mappers';

interface PayRuleListProps {
  rules: PayRule[];
  /** Omitted for a role that cannot change rules. */
  onAdd?: () => void;
}

export function PayRuleList({rules, onAdd}: PayRuleListProps): ReactElement {
  const {t} = useTranslation(['pay', 'common']);
  const navigation = useNavigation();
  const {today} = useCurrentSpace();
  return (
    <>
      <SectionHeader
        title={t(onAdd ? 'rules.title' : 'own.rules')}
        action={
          onAdd && {
            label: t('common:add'),
            accessibilityLabel: t('rules.addRule'),
            onPress: onAdd,
          }
        }
      />
      <ListCard>
        {rules.map(rule => (
          <ListRow
            key={rule.id}
            leading={
              <Avatar name={rule.person.name} photoUrl={rule.person.photoUrl} />
            }
            title={rule.person.name}
            subtitle={describeRule(rule, today)}
            onPress={
              onAdd && (() => navigation.navigate('PayRuleEditor', {rule}))
            }
          />
        ))}
      </ListCard>
    </>
  );
}
