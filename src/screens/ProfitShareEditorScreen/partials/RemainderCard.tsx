import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ProfitSharePreview} from '../../../api/generated';
import {Card} from '../../../components/atoms/Card';
import {Text} from '../../../components/atoms/Text';
import {AmountLine} from '../../../components/molecules/AmountLine';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {getSpaceNoun} from '../../../utils/loanWording';

export function RemainderCard({
  preview,
}: {
  preview: ProfitSharePreview;
}): ReactElement {
  const {t} = useTranslation('profitShare');
  const {space} = useCurrentSpace();
  return (
    <Card gap="sm">
      <Text variant="bodyStrong" role="heading">
        {t('editor.remainder', {
          space: getSpaceNoun(space.purpose ?? 'business'),
        })}
      </Text>
      <AmountLine
        label={t('editor.remainingProfit')}
        centavos={preview.remainingProfitCentavos}
        testID="remaining-profit"
      />
      <AmountLine
        label={t('editor.remainingBalance')}
        centavos={preview.remainingBalanceCentavos}
        testID="remaining-balance"
      />
    </Card>
  );
}
