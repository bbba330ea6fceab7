import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorName} from '../../constants/colors';
import {sizes, spacing} from '../../constants/dimensions';
import {Column} from '../atoms/Column';
import {Icon, type IconName} from '../atoms/Icon';
import {IconTile, type IconTileProps} from '../atoms/IconTile';
import {Text} from '../atoms/Text';
import {Touchable, type TouchableProps} from '../atoms/Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'testID'
> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  struck?: boolean;
  /** Lifts the two-line limit, for a title whose end matters as much as its start. */
  showsFullTitle?: boolean;
  /** Shorthand for a leading IconTile. */
  icon?: IconName;
  iconTone?: IconTileProps['tone'];
  leading?: ReactNode;
  /** Stacked and right-aligned, such as an Amount over a Badge. */
  trailing?: ReactNode;
  /** Defaults to true for a pressable row with no `trailing`. */
  hasChevron?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  /** Defaults to the row's visible text. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  struck,
  showsFullTitle,
  titleColor = struck ? 'textMuted' : 'text',
  subtitleColor = 'textMuted',
  icon,
  iconTone,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined && !trailing,
  disabled,
  accessibilityLabel,
  ...viewProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <Column fill>
        <Text
          variant="bodyStrong"
          color={titleColor}
          struck={struck}
          numberOfLines={showsFullTitle ? undefined : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor} numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron ? <Icon name="chevron-right" color="textMuted" /> : null}
    </>
  );
  const rowProps = {
    ...viewProps,
    'aria-label': accessibilityLabel,
    style: styles.row,
  };
  return onPress ? (
    <Touchable {...rowProps} disabled={disabled} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View {...rowProps}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  trailing: {maxWidth: '42%', alignItems: 'flex-end', gap: spacing.xxs},
});
