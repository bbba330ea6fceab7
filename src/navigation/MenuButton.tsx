import {CommonActions, useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Column} from '../components/atoms/Column';
import {IconButton} from '../components/atoms/IconButton';
import {DividedList} from '../components/molecules/ListCard';
import {ListRow} from '../components/molecules/ListRow';
import {Sheet} from '../components/organisms/Sheet';
import {useCurrentSpace} from '../hooks/useCurrentSpace';
import {getSpaceName} from '../utils/spaces';
import {menuItems} from './menuItems';

export function MenuButton(): ReactElement {
  const {t} = useTranslation('navigation');
  const navigation = useNavigation();
  const currentSpace = useCurrentSpace();
  const [isOpen, setIsOpen] = useState(false);
  const items = menuItems.filter(
    item => item.isAvailable?.(currentSpace) ?? true,
  );
  return (
    <>
      <IconButton
        icon="menu"
        label={t('menu.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={getSpaceName(currentSpace.space)}
        onClose={() => setIsOpen(false)}>
        <Column>
          <DividedList>
            {items.map(({labelKey, icon, route}) => (
              <ListRow
                key={labelKey}
                icon={icon}
                title={t(`menu.${labelKey}`)}
                onPress={() => {
                  setIsOpen(false);
                  navigation.dispatch(CommonActions.navigate(route));
                }}
              />
            ))}
          </DividedList>
        </Column>
      </Sheet>
    </>
  );
}
