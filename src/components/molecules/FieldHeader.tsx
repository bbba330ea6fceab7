import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button, type ButtonProps} from '../atoms/Button';
import {Row} from '../atoms/Row';
import {Text} from '../atoms/Text';

interface FieldHeaderProps {
  label: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** The label of a group of controls, with an optional text button. */
export function FieldHeader({label, action}: FieldHeaderProps): ReactElement {
  return (
    <Row gap="md">
      <Text fill variant="caption" color="textMuted">
        {label}
      </Text>
      {action ? (
        <View style={styles.action}>
          <Button variant="text" {...action} />
        </View>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch target extends past the line without making it taller.
  action: {marginVertical: -10, maxWidth: '60%'},
});
