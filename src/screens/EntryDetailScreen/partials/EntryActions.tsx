import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {EntryDetail} from '../../../api/generated';
import {Button} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {Row} from '../../../components/atoms/Row';
import {
  TileButton,
  type TileButtonProps,
} from '../../../components/molecules/TileButton';
import {BalanceCountSheet} from '../../../components/organisms/BalanceCountSheet';
import {spacing} from '../../../constants/dimensions';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useReverseEntry} from '../../../hooks/useReverseEntry';
import {toEditorParams} from '../../EntryEditorScreen/mappers';

/** The actions that the user's role and the entry's state allow. */
export function EntryActions({
  detail: {entry, permissions},
}: {
  detail: EntryDetail;
}): ReactElement {
  const {t} = useTranslation('entryDetail');
  const navigation = useNavigation();
  const {canAdd} = useCurrentSpace();
  const {reverseEntry, isReversing, balanceCountSheet} = useReverseEntry();
  const copyParams = canAdd ? toEditorParams(entry) : undefined;

  async function reverseAndReenter(): Promise<void> {
    if (await reverseEntry(entry, 'reenter')) {
      const prefill = {
        ...copyParams?.prefill,
        date: entry.date,
        dueDate: entry.dueDate,
      };
      navigation.navigate('EntryEditor', {
        ...copyParams,
        prefill,
        isReentry: true,
      });
    }
  }

  const actions: TileButtonProps[] = [];
  if (permissions.canEdit || permissions.canEditDueDate) {
    actions.push({
      icon: 'pencil-outline',
      label: t('edit.title'),
      onPress: () => navigation.navigate('EditEntry', {entry, permissions}),
    });
  }
  if (copyParams) {
    actions.push({
      icon: 'repeat',
      label: t('repeat'),
      onPress: () => navigation.navigate('EntryEditor', copyParams),
    });
  }
  if (permissions.canReverse && copyParams) {
    actions.push({
      icon: 'file-replace-outline',
      tone: 'negative',
      label: t('reenter.action'),
      onPress: reverseAndReenter,
    });
  }
  if (permissions.canReverse) {
    actions.push({
      icon: 'undo-variant',
      tone: 'negative',
      label: t('reverse.action'),
      onPress: () => reverseEntry(entry),
    });
  }

  return (
    <>
      {actions.length === 1 ? (
        <Button
          {...actions[0]}
          variant={actions[0].tone ? 'danger' : 'secondary'}
          loading={isReversing}
        />
      ) : null}
      {actions.length > 1 ? (
        <Card style={styles.card}>
          <Row align="flex-start" justify="space-evenly">
            {actions.map(action => (
              <TileButton
                key={action.label}
                {...action}
                disabled={isReversing}
              />
            ))}
          </Row>
        </Card>
      ) : null}
      {balanceCountSheet ? <BalanceCountSheet {...balanceCountSheet} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: spacing.xs, paddingVertical: spacing.sm},
});
