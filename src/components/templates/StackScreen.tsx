import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {sizes} from '../../constants/dimensions';
import {IconButton} from '../atoms/IconButton';
import {Row} from '../atoms/Row';
import {Text} from '../atoms/Text';
import {Screen, type ScreenContentProps} from './Screen';

export interface StackScreenProps extends ScreenContentProps {
  title: string;
  /** `close` for a form; `none` for the first screen of a stack. */
  dismissIcon?: 'back' | 'close' | 'none';
  /** IconButtons at the end of the title row. */
  actions?: ReactNode;
  /** Stays in view under the title row, such as a search field. */
  toolbar?: ReactNode;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
}

export function StackScreen({
  title,
  dismissIcon = 'back',
  actions,
  toolbar,
  ...screenProps
}: StackScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen
      {...screenProps}
      bottomInset={insets.bottom}
      header={
        <>
          <Row gap="md" style={styles.titleRow}>
            {dismissIcon === 'none' ? null : (
              <IconButton
                icon={dismissIcon === 'back' ? 'arrow-left' : 'close'}
                label={t(dismissIcon)}
                onPress={navigation.goBack}
              />
            )}
            <Text fill role="heading" variant="section" numberOfLines={2}>
              {title}
            </Text>
            {actions ? <Row gap="sm">{actions}</Row> : null}
          </Row>
          {toolbar}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({titleRow: {minHeight: sizes.touchTarget}});
