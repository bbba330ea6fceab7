import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../components/atoms/Chip';
import {ChipRow} from '../components/molecules/ChipRow';
import {useCurrentSpace} from '../hooks/useCurrentSpace';
import {useSpaces} from '../hooks/useSpaces';
import {getSpaceIcon, getSpaceName} from '../utils/spaces';

export function SpaceChips(): ReactElement {
  const {t} = useTranslation('navigation');
  const {spaces, selectSpace} = useSpaces();
  const {spaceId} = useCurrentSpace();
  return (
    <ChipRow label={t('spaces.label')}>
      {spaces.map(space => (
        <Chip
          key={space.id}
          label={getSpaceName(space)}
          icon={getSpaceIcon(space)}
          selected={space.id === spaceId}
          onPress={() => selectSpace(space.id)}
        />
      ))}
    </ChipRow>
  );
}
