import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useListTimeZonesQuery} from '../../api/generated';
import {ListCard} from '../../components/molecules/ListCard';
import {RequestButton} from '../../components/molecules/RequestButton';
import {GroupFields} from '../../components/organisms/GroupFields';
import {TimeZoneField} from '../../components/organisms/TimeZoneField';
import {StackScreen} from '../../components/templates/StackScreen';
import {useGroupSettingsScreen} from './useGroupSettingsScreen';

export function GroupSettingsScreen(): ReactElement {
  const {t} = useTranslation(['groups', 'common']);
  const model = useGroupSettingsScreen();
  const timeZonesQuery = useListTimeZonesQuery();
  const {field: timeZone} = useController({
    control: model.control,
    name: 'timeZone',
  });
  return (
    <StackScreen
      title={t('settings.title')}
      dismissIcon="close"
      footer={
        <RequestButton
          label={t('common:save')}
          loading={model.isSubmitting}
          error={model.error}
          onPress={model.submit}
        />
      }>
      <GroupFields control={model.control} />
      <ListCard>
        <TimeZoneField
          value={timeZone.value}
          onChange={timeZone.onChange}
          hint={t('settings.timeZoneHint')}
          query={timeZonesQuery}
        />
      </ListCard>
      {model.canDelete ? (
        <RequestButton
          variant="danger"
          label={t('settings.delete')}
          loading={model.isDeleting}
          error={model.deleteError}
          onPress={model.confirmDelete}
        />
      ) : null}
    </StackScreen>
  );
}
