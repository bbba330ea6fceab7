import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon} from '../components/atoms/Icon';
import {Row} from '../components/atoms/Row';
import {Text} from '../components/atoms/Text';
import {Touchable} from '../components/atoms/Touchable';
import {radii, sizes, spacing} from '../constants/dimensions';
import {useCurrentSpace} from '../hooks/useCurrentSpace';
import {useTheme} from '../hooks/useTheme';
import {tabs, type TabDefinition} from './tabs';

const ADD_BUTTON_RING_WIDTH = 5;
const ADD_BUTTON_SLOT_WIDTH = sizes.addButton + 2 * ADD_BUTTON_RING_WIDTH;

interface TabButtonProps {
  tab: TabDefinition;
  isActive: boolean;
}

function TabButton({tab, isActive}: TabButtonProps): ReactElement {
  const {t} = useTranslation('navigation');
  const navigation = useNavigation();
  const label = t(`tabs.${tab.labelKey}`);
  const color = isActive ? 'accent' : 'onBrandMuted';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={() => navigation.navigate('Tabs', {screen: tab.name})}
      style={styles.tab}>
      <Icon name={tab.icon} size={24} color={color} />
      <Text
        variant={isActive ? 'labelStrong' : 'label'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

interface TabBarProps {
  activeIndex: number;
}

export function TabBar({activeIndex}: TabBarProps): ReactElement {
  const {t} = useTranslation('navigation');
  const {colors} = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasAddButton = useCurrentSpace().canAdd;
  const buttons = tabs.map((tab, index) => (
    <TabButton key={tab.name} tab={tab} isActive={index === activeIndex} />
  ));
  const middleIndex = Math.ceil(buttons.length / 2);

  return (
    <View style={styles.container}>
      <Row
        role="tablist"
        style={[
          styles.bar,
          {backgroundColor: colors.brand, paddingBottom: insets.bottom},
        ]}>
        {hasAddButton ? (
          <>
            <Row fill>{buttons.slice(0, middleIndex)}</Row>
            <View style={styles.addButtonSlot} />
            <Row fill>{buttons.slice(middleIndex)}</Row>
          </>
        ) : (
          buttons
        )}
      </Row>
      {hasAddButton ? (
        <View style={[styles.ring, {backgroundColor: colors.background}]}>
          <Touchable
            aria-label={t('newEntry')}
            onPress={() => navigation.navigate('EntryEditor')}
            style={[styles.addButton, {backgroundColor: colors.accent}]}>
            <Icon name="plus" size={30} color="onAccent" />
          </Touchable>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The container overlaps the screen so that the raised button is inside its
  // bounds, and so that content shows behind the bar's round corners.
  container: {
    marginTop: -sizes.tabBarOverlap,
    paddingTop: sizes.addButtonOverhang,
    pointerEvents: 'box-none',
  },
  bar: {
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
  tab: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.xs,
  },
  addButtonSlot: {width: ADD_BUTTON_SLOT_WIDTH},
  ring: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    padding: ADD_BUTTON_RING_WIDTH,
    borderRadius: radii.pill,
  },
  addButton: {
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
