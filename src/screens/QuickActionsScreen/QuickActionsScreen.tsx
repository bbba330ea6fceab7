import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {QuickAction} from '../../api/generated';
import {Button} from '../../components/atoms/Button';
import {Icon} from '../../components/atoms/Icon';
import {IconButton} from '../../components/atoms/IconButton';
import {Row} from '../../components/atoms/Row';
import {Text} from '../../components/atoms/Text';
import {Banner} from '../../components/molecules/Banner';
import {ListCard} from '../../components/molecules/ListCard';
import {ListRow} from '../../components/molecules/ListRow';
import {SectionHeader} from '../../components/molecules/SectionHeader';
import {QueryState} from '../../components/organisms/QueryState';
import {StackScreen} from '../../components/templates/StackScreen';
import {sizes} from '../../constants/dimensions';
import {
  MAX_QUICK_ACTION_COUNT,
  QUICK_ACTION_ICONS,
} from '../HomeScreen/quickActions';
import {useQuickActionsScreen} from './useQuickActionsScreen';

function moveUp(actions: QuickAction[], index: number): QuickAction[] {
  const reordered = [...actions];
  reordered.splice(index - 1, 2, actions[index], actions[index - 1]);
  return reordered;
}

export function QuickActionsScreen(): ReactElement {
  const {t} = useTranslation('home', {keyPrefix: 'quickActions'});
  const {
    query,
    chosenActions,
    otherActions,
    setActions,
    save,
    isSaving,
    errorMessage,
  } = useQuickActionsScreen();
  const max = MAX_QUICK_ACTION_COUNT;
  const isFull = chosenActions.length >= max;

  function renderChosenRow(action: QuickAction, index: number): ReactElement {
    const name = t(`names.${action}`);
    return (
      <ListRow
        key={action}
        icon={QUICK_ACTION_ICONS[action]}
        title={name}
        trailing={
          <Row>
            {index > 0 ? (
              <IconButton
                variant="plain"
                icon="arrow-up"
                color="textMuted"
                label={t('moveUp', {name})}
                onPress={() => setActions(moveUp(chosenActions, index))}
              />
            ) : null}
            <IconButton
              variant="plain"
              icon="minus-circle-outline"
              color="negative"
              label={t('remove', {name})}
              onPress={() =>
                setActions(chosenActions.filter(other => other !== action))
              }
            />
          </Row>
        }
      />
    );
  }

  function renderOtherRow(action: QuickAction): ReactElement {
    const name = t(`names.${action}`);
    return (
      <ListRow
        key={action}
        icon={QUICK_ACTION_ICONS[action]}
        iconTone="neutral"
        title={name}
        accessibilityLabel={t('add', {name})}
        disabled={isFull}
        onPress={() => setActions([...chosenActions, action])}
        trailing={
          <Row justify="center" style={styles.addIcon}>
            <Icon name="plus-circle-outline" color="link" />
          </Row>
        }
      />
    );
  }

  return (
    <StackScreen
      title={t('title')}
      dismissIcon="close"
      footer={
        <>
          {errorMessage ? (
            <Banner tone="negative" message={errorMessage} />
          ) : null}
          <Button
            label={t('save')}
            loading={isSaving}
            disabled={!query.currentData}
            onPress={save}
          />
        </>
      }>
      <QueryState query={query}>
        {() => (
          <>
            <Text color="textMuted">{t('intro', {max})}</Text>
            <SectionHeader
              title={t('chosen', {chosen: chosenActions.length, max})}
            />
            {chosenActions.length > 0 ? (
              <ListCard>{chosenActions.map(renderChosenRow)}</ListCard>
            ) : (
              <Banner message={t('none')} />
            )}
            {otherActions.length > 0 ? (
              <>
                <SectionHeader title={t('others')} />
                {isFull ? <Banner message={t('full')} /> : null}
                <ListCard>{otherActions.map(renderOtherRow)}</ListCard>
              </>
            ) : null}
          </>
        )}
      </QueryState>
    </StackScreen>
  );
}

const styles = StyleSheet.create({addIcon: {width: sizes.touchTarget}});
