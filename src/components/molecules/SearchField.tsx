import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/dimensions';
import {IconButton} from '../atoms/IconButton';
import {TextField} from './TextField';

const MAX_SEARCH_LENGTH = 100;

export interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      {...props}
      label={t('search')}
      isLabelHidden
      icon="magnify"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      trailing={
        props.value ? (
          <View style={styles.clearButton}>
            <IconButton
              icon="close"
              variant="plain"
              color="textMuted"
              label={t('clear')}
              onPress={() => props.onChangeText('')}
            />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({clearButton: {marginRight: -spacing.md}});
