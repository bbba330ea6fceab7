import {Children, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../../constants/dimensions';
import {Icon} from '../atoms/Icon';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';
import {ListCard} from './ListCard';

export interface CollapsibleListProps {
  title: string;
  children: ReactNode;
}

/** A ListCard behind a "Title (2)" toggle. Renders nothing without rows. */
export function CollapsibleList({
  title,
  children,
}: CollapsibleListProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const rowCount = Children.toArray(children).length;
  if (rowCount === 0) {
    return null;
  }
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}>
        <Text fill variant="caption" color="textMuted">
          {`${title} (${rowCount})`}
        </Text>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="textMuted"
        />
      </Touchable>
      {isExpanded ? <ListCard>{children}</ListCard> : null}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
});
