import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../components/atoms/Chip';
import {ChipRow} from '../components/molecules/ChipRow';
import {useCurrentSpace} from '../hooks/useCurrentSpace';
import {useSpaces} from '../hooks/useSpaces';
import {getSpaceIcon, getSpaceName} from '../utils/spaces';

export function SpaceChips(): ReactElement {
  const {t} = useTranslation('navigation');
  const navigation = useNavigation();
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
      <Chip
        label={t('spaces.newGroup')}
        icon="plus"
        onPress={() => navigation.navigate('NewGroup')}
      />
      <Chip
        label={t('spaces.join')}
        icon="qrcode-scan"
        onPress={() => navigation.navigate('Join')}
      />
    </ChipRow>
  );
}
