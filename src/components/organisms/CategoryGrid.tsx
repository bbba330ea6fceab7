import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Category} from '../../api/generated';
import {spacing} from '../../constants/dimensions';
import {Card} from '../atoms/Card';
import type {IconName} from '../atoms/Icon';
import {IconTile} from '../atoms/IconTile';
import {Row} from '../atoms/Row';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';

/** Two rows of four. */
const COLLAPSED_CELL_COUNT = 8;

type GridCategory = Pick<Category, 'id' | 'name' | 'icon'>;

interface CategoryGridProps {
  categories: GridCategory[];
  selectedId: string | null;
  /** Receives null when the selected category is tapped again. */
  onSelect: (categoryId: string | null) => void;
}

interface CellProps {
  label: string;
  icon: IconName;
  /** Omitted, the cell is a plain button. */
  selected?: boolean;
  onPress: () => void;
}

function Cell({label, icon, selected, onPress}: CellProps): ReactElement {
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={styles.cell}>
      <IconTile icon={icon} size={44} tone={selected ? 'selected' : 'brand'} />
      <Text variant="label" align="center" numberOfLines={2}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Leaves one cell for More, and keeps the selected category in view. */
function collapseCategories(
  categories: GridCategory[],
  selectedId: string | null,
): GridCategory[] {
  const lastIndex = COLLAPSED_CELL_COUNT - 2;
  const selectedIndex = categories.findIndex(({id}) => id === selectedId);
  return [
    ...categories.slice(0, lastIndex),
    categories[Math.max(lastIndex, selectedIndex)],
  ];
}

export function CategoryGrid({
  categories,
  selectedId,
  onSelect,
}: CategoryGridProps): ReactElement | null {
  const {t} = useTranslation('entryEditor');
  const [isExpanded, setIsExpanded] = useState(false);
  if (categories.length === 0) {
    return null;
  }
  const isCollapsed = !isExpanded && categories.length > COLLAPSED_CELL_COUNT;
  const visibleCategories = isCollapsed
    ? collapseCategories(categories, selectedId)
    : categories;
  return (
    <Card style={styles.card}>
      <Row wrap role="group" aria-label={t('category')} align="flex-start">
        {visibleCategories.map(({id, name, icon}) => (
          <Cell
            key={id}
            label={name}
            icon={icon as IconName}
            selected={id === selectedId}
            onPress={() => onSelect(id === selectedId ? null : id)}
          />
        ))}
        {isCollapsed ? (
          <Cell
            label={t('moreCategories')}
            icon="dots-horizontal"
            onPress={() => setIsExpanded(true)}
          />
        ) : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: spacing.xs, paddingVertical: spacing.sm},
  cell: {width: '25%', alignItems: 'center', gap: 6, paddingVertical: 6},
});
