import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ShareableProfit} from '../../../api/generated';
import {Button} from '../../../components/atoms/Button';
import {Column} from '../../../components/atoms/Column';
import {Divider} from '../../../components/atoms/Divider';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {AmountLine} from '../../../components/molecules/AmountLine';
import {Stat} from '../../../components/molecules/Stat';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {
  formatPercentForInput,
  WHOLE_BASIS_POINTS,
} from '../../../utils/percent';

/** What the month has left to share, how that follows from its profit, and the way to share it. */
export function ShareableProfitCard({
  profit,
}: {
  profit: ShareableProfit;
}): ReactElement {
  const {t} = useTranslation('profitShare');
  const navigation = useNavigation();
  const {space, canManage} = useCurrentSpace();

  function openEditor(): void {
    const firstSplit = [
      {personId: space.personId, rateBasisPoints: WHOLE_BASIS_POINTS},
    ];
    const split = profit.lastSplit.length > 0 ? profit.lastSplit : firstSplit;
    const partners = split.map(({personId, rateBasisPoints}) => ({
      personId,
      percent: formatPercentForInput(rateBasisPoints),
    }));
    navigation.navigate('ProfitShareEditor', {
      prefill: {month: profit.month, partners},
    });
  }

  return (
    <>
      <HeroCard gap="md">
        <Stat
          size="hero"
          labelColor="accent"
          label={t('undistributed')}
          centavos={profit.undistributedCentavos}
          testID="undistributed-profit"
        />
        <Divider />
        <Column gap="sm">
          <AmountLine
            label={t('profit')}
            centavos={profit.profitCentavos}
            testID="month-profit"
          />
          {profit.paySettledCentavos === 0 ? null : (
            <>
              <AmountLine
                isMuted
                label={t('paySettled')}
                centavos={-profit.paySettledCentavos}
              />
              <AmountLine
                label={t('afterPaySettled')}
                centavos={profit.profitAfterPaySettledCentavos}
              />
            </>
          )}
          <AmountLine
            isMuted
            label={t('shared')}
            centavos={-profit.sharedCentavos}
          />
        </Column>
      </HeroCard>
      {canManage ? (
        <Button
          icon="chart-pie-outline"
          label={t('newShare')}
          onPress={openEditor}
        />
      ) : null}
    </>
  );
}
