import type {ReactElement} from 'react';

import {Amount} from '../../../components/atoms/Amount';
import {Text} from '../../../components/atoms/Text';
import {AvatarPair} from '../../../components/molecules/AvatarPair';
import {ListRow} from '../../../components/molecules/ListRow';
import type {PairRowModel} from '../mappers';

interface PairRowProps {
  row: PairRowModel;
  onPress: () => void;
}

export function PairRow({row, onPress}: PairRowProps): ReactElement {
  return (
    <ListRow
      leading={<AvatarPair first={row.firstPerson} second={row.secondPerson} />}
      title={row.title}
      showsFullTitle
      subtitle={row.subtitle}
      subtitleColor={row.isOverdue ? 'negative' : 'textMuted'}
      trailing={
        row.amountCentavos !== null && (
          <>
            <Amount centavos={row.amountCentavos} color={row.amountColor} />
            {row.amountCaption ? (
              <Text variant="caption" color="textMuted">
                {row.amountCaption}
              </Text>
            ) : null}
          </>
        )
      }
      onPress={onPress}
    />
  );
}
