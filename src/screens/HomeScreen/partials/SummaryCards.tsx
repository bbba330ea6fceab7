import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {EntryType} from '../../../api/generated';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {Icon} from '../../../components/atoms/Icon';
import {Row} from '../../../components/atoms/Row';
import {Stat} from '../../../components/molecules/Stat';
import {spacing} from '../../../constants/dimensions';
import {getMonthRange} from '../../../utils/dates';
import {formatCentavos} from '../../../utils/money';
import {SPENDING_TYPES, type HomeSummary} from '../mappers';
import {describeCard, MonthCard} from './MonthCard';

export function SummaryCards({summary}: {summary: HomeSummary}): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {bankAndEwalletCentavos, cashCentavos, incomeCentavos, month} = summary;
  const bankCaption =
    bankAndEwalletCentavos === null
      ? undefined
      : t('cards.bankAndEwallets', {
          amount: formatCentavos(bankAndEwalletCentavos),
        });
  const hasIncome = incomeCentavos !== 0;

  function openEntries(types: EntryType[]): void {
    navigation.navigate('Entries', {types, ...getMonthRange(month)});
  }

  return (
    <>
      <HeroCard
        accessibilityLabel={describeCard(
          t('cards.cash'),
          cashCentavos,
          bankCaption,
        )}
        onPress={() => navigation.navigate('Accounts')}>
        <Stat
          label={t('cards.cash')}
          labelColor="accent"
          size="hero"
          centavos={cashCentavos}
          caption={bankCaption}
          testID="cash-on-hand"
        />
        <View style={styles.chevron}>
          <Icon name="chevron-right" />
        </View>
      </HeroCard>
      <Row gap="md" align="stretch">
        <MonthCard
          label={t('cards.sales')}
          centavos={summary.salesCentavos}
          caption={
            hasIncome
              ? t('cards.income', {amount: formatCentavos(incomeCentavos)})
              : undefined
          }
          icon="arrow-bottom-left"
          iconColor="positive"
          onPress={() => openEntries(hasIncome ? ['sale', 'income'] : ['sale'])}
          testID="sales-this-month"
        />
        <MonthCard
          label={t('cards.spending')}
          centavos={summary.spendingCentavos}
          icon="arrow-top-right"
          iconColor="negative"
          onPress={() => openEntries(SPENDING_TYPES)}
          testID="spending-this-month"
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  chevron: {position: 'absolute', top: spacing.xl - 2, right: spacing.lg},
});
