import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/dimensions';
import {Card} from '../atoms/Card';
import {Divider} from '../atoms/Divider';

interface ListProps {
  children: ReactNode;
}

/** Rows with a divider between them, for use inside a sheet or another card. */
export function DividedList({children}: ListProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 ? <Divider /> : null}
          {row}
        </Fragment>
      ))}
    </>
  );
}

/** A card of divided rows. */
export function ListCard({children}: ListProps): ReactElement {
  return (
    <Card style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

interface ListCardItemProps extends ListProps {
  index: number;
  itemCount: number;
}

/** One row of a virtualized list, drawn as its slice of a ListCard. */
export function ListCardItem({
  children,
  index,
  itemCount,
}: ListCardItemProps): ReactElement {
  return (
    <Card
      style={[
        styles.card,
        index > 0 && styles.joinedAbove,
        index < itemCount - 1 && styles.joinedBelow,
      ]}>
      {index > 0 ? <Divider /> : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.xxs, paddingBottom: spacing.xxs},
  joinedAbove: {
    paddingTop: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  joinedBelow: {
    paddingBottom: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
