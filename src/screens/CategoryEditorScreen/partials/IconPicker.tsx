import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Card} from '../../../components/atoms/Card';
import {IconTile} from '../../../components/atoms/IconTile';
import {Row} from '../../../components/atoms/Row';
import {Touchable} from '../../../components/atoms/Touchable';
import {spacing} from '../../../constants/dimensions';
import {CATEGORY_ICONS} from '../categoryIcons';

const COLUMN_COUNT = 6;

interface IconPickerProps {
  value: string;
  onChange: (icon: string) => void;
}

export function IconPicker({value, onChange}: IconPickerProps): ReactElement {
  const {t} = useTranslation('categories');
  return (
    <Card style={styles.card}>
      <Row wrap role="radiogroup" aria-label={t('icon')}>
        {CATEGORY_ICONS.map(icon => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={t(`icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={styles.cell}>
            <IconTile
              icon={icon}
              tone={icon === value ? 'selected' : 'brand'}
            />
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.sm},
  cell: {
    // Rounded down, so that a row never wraps early.
    width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`,
    alignItems: 'center',
    paddingVertical: 6,
  },
});
