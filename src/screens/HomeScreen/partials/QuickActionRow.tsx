import {CommonActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import type {IconName} from '../../../components/atoms/Icon';
import {IconTile} from '../../../components/atoms/IconTile';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {Touchable} from '../../../components/atoms/Touchable';
import {spacing} from '../../../constants/dimensions';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import type {AppRoute} from '../../../navigation/appRoute';
import {
  MAX_QUICK_ACTION_COUNT,
  QUICK_ACTION_ICONS,
  type QuickActionDefinition,
} from '../quickActions';

const TILE_SIZE = 52;
/** The width that a label such as "Transfer" needs at font scale 1. */
const MIN_BUTTON_WIDTH = 54;
const MIN_COLUMN_COUNT = 4;

interface ActionButton {
  label: string;
  accessibilityLabel?: string;
  icon: IconName;
  route: AppRoute;
}

/** One row when the labels fit; otherwise rows of three. */
function countColumns(buttonCount: number, availableWidth: number): number {
  const columnCount = Math.max(buttonCount, MIN_COLUMN_COUNT);
  return availableWidth / columnCount >= MIN_BUTTON_WIDTH ? columnCount : 3;
}

export function QuickActionRow({
  quickActions,
}: {
  quickActions: QuickActionDefinition[];
}): ReactElement | null {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  if (!useCurrentSpace().canAdd) {
    return null;
  }

  const buttons: ActionButton[] = quickActions.map(({action, route}) => ({
    label: t(`quickActions.names.${action}`),
    icon: QUICK_ACTION_ICONS[action],
    route,
  }));
  if (buttons.length < MAX_QUICK_ACTION_COUNT) {
    buttons.push({
      label: t('quickActions.edit'),
      accessibilityLabel: t('quickActions.editLabel'),
      icon: 'tune-variant',
      route: {name: 'QuickActions'},
    });
  }
  const columnCount = countColumns(
    buttons.length,
    (width - 2 * spacing.lg) / fontScale,
  );

  return (
    <Row wrap align="flex-start" style={styles.row}>
      {buttons.map(({label, accessibilityLabel = label, icon, route}) => (
        <Touchable
          key={label}
          aria-label={accessibilityLabel}
          onPress={() =>
            navigation.dispatch(
              CommonActions.navigate(route.name, route.params),
            )
          }
          style={[
            styles.button,
            {width: `${Math.floor(1000 / columnCount) / 10}%`},
          ]}>
          <IconTile icon={icon} tone="surface" size={TILE_SIZE} />
          <Text variant="label" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    rowGap: spacing.md,
    marginTop: spacing.xs,
    marginHorizontal: -spacing.xs,
  },
  button: {alignItems: 'center', gap: spacing.xs + spacing.xxs},
});
