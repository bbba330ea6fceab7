import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {EntryLine} from '../../../api/generated';
import {Amount} from '../../../components/atoms/Amount';
import {Avatar} from '../../../components/atoms/Avatar';
import {ListCard} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {ACCOUNT_ICONS} from '../../../utils/accounts';
import {getLineName} from '../../../utils/entryTypes';
import {describeLine} from '../mappers';

function LineRow({line}: {line: EntryLine}): ReactElement {
  const navigation = useNavigation();
  const {account, coveredBy, direction, amountCentavos} = line;
  return (
    <ListRow
      title={getLineName(line)}
      subtitle={describeLine(line)}
      icon={account ? ACCOUNT_ICONS[account.kind] : undefined}
      leading={
        coveredBy && (
          <Avatar name={coveredBy.name} photoUrl={coveredBy.photoUrl} />
        )
      }
      trailing={
        <Amount
          signed
          centavos={direction === 'in' ? amountCentavos : -amountCentavos}
        />
      }
      onPress={
        account
          ? () => navigation.navigate('AccountDetail', {accountId: account.id})
          : undefined
      }
    />
  );
}

export function EntryLines({lines}: {lines: EntryLine[]}): ReactElement | null {
  const {t} = useTranslation('entryDetail');
  if (lines.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('lines.title')} />
      <ListCard>
        {lines.map((line, index) => (
          <LineRow key={index} line={line} />
        ))}
      </ListCard>
    </>
  );
}
