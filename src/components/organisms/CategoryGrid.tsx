import {useState, type ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {CategorySummary} from '../../api/generated';
import {spacing} from '../../constants/dimensions';
import type {FormFieldProps} from '../../hooks/useTextController';
import {Card} from '../atoms/Card';
import type {IconName} from '../atoms/Icon';
import {Row} from '../atoms/Row';
import {TileButton} from '../molecules/TileButton';

/** Two rows of four. */
const COLLAPSED_CELL_COUNT = 8;

interface CategoryGridProps {
  categories: CategorySummary[];
}

/** Leaves one cell for More, and keeps the selected category in view. */
function collapseCategories(
  categories: CategorySummary[],
  selectedId: string | null,
): CategorySummary[] {
  const lastIndex = COLLAPSED_CELL_COUNT - 2;
  const selectedIndex = categories.findIndex(({id}) => id === selectedId);
  return [
    ...categories.slice(0, lastIndex),
    categories[Math.max(lastIndex, selectedIndex)],
  ];
}

/** Edits a form's optional category id. A second tap on the selected category clears it. */
export function CategoryGrid<Values extends FieldValues, Output>({
  control,
  name: fieldName,
  categories,
}: FormFieldProps<Values, Output> & CategoryGridProps): ReactElement | null {
  const {field} = useController({control, name: fieldName});
  const selectedId: string | null = field.value;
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
          <TileButton
            key={id}
            label={name}
            icon={icon as IconName}
            selected={id === selectedId}
            onPress={() => field.onChange(id === selectedId ? null : id)}
          />
        ))}
        {isCollapsed ? (
          <TileButton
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
});
