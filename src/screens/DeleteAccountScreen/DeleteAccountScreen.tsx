import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {GroupDeletionPlan} from '../../api/generated';
import {Card} from '../../components/atoms/Card';
import {Banner} from '../../components/molecules/Banner';
import {FormTextField} from '../../components/molecules/FormTextField';
import {ListCard} from '../../components/molecules/ListCard';
import {ListRow} from '../../components/molecules/ListRow';
import {ListSkeleton} from '../../components/molecules/ListSkeleton';
import {RequestButton} from '../../components/molecules/RequestButton';
import {SectionHeader} from '../../components/molecules/SectionHeader';
import {QueryState} from '../../components/organisms/QueryState';
import {StackScreen} from '../../components/templates/StackScreen';
import {useSession} from '../../hooks/useSession';
import type {RootScreenProps} from '../../navigation/rootStack';
import {GroupOutcomeRow} from './partials/GroupOutcomeRow';
import {useDeleteAccountScreen} from './useDeleteAccountScreen';

export function DeleteAccountScreen({
  navigation,
}: RootScreenProps<'DeleteAccount'>): ReactElement {
  const {t} = useTranslation('groups');
  const {unsentCount} = useSession();
  const model = useDeleteAccountScreen();

  function renderPlans(plans: GroupDeletionPlan[]): ReactElement {
    return (
      <>
        {plans.length > 0 ? (
          <>
            <SectionHeader title={t('deletion.groups')} />
            <ListCard>
              {plans.map(plan => (
                <GroupOutcomeRow
                  key={plan.spaceId}
                  plan={plan}
                  successorId={model.successorIds[plan.spaceId]}
                  onSelectSuccessor={personId =>
                    model.selectSuccessor(plan.spaceId, personId)
                  }
                  showsError={model.isSubmitted}
                />
              ))}
            </ListCard>
          </>
        ) : null}
        <Card gap="md">
          <FormTextField
            control={model.control}
            name="confirmation"
            label={t('deletion.confirmation')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
          <RequestButton
            variant="danger"
            label={t('deletion.submit')}
            loading={model.isSubmitting}
            error={model.error}
            onPress={model.submit}
          />
        </Card>
      </>
    );
  }

  return (
    <StackScreen title={t('deletion.title')}>
      {unsentCount > 0 ? (
        <Banner
          tone="warning"
          message={t('deletion.unsent', {count: unsentCount})}
        />
      ) : null}
      <ListCard>
        <ListRow
          icon="delete-outline"
          iconTone="negative"
          title={t('deletion.erasedTitle')}
          subtitle={t('deletion.erasedMessage')}
        />
        <ListRow
          icon="account-group-outline"
          title={t('deletion.keptTitle')}
          subtitle={t('deletion.keptMessage')}
        />
        <ListRow
          icon="tray-arrow-down"
          iconTone="positive"
          title={t('deletion.exportTitle')}
          subtitle={t('deletion.exportMessage')}
          onPress={() => navigation.navigate('ExportAll')}
        />
      </ListCard>
      <QueryState
        query={model.planQuery}
        skeleton={<ListSkeleton rowCount={2} />}>
        {renderPlans}
      </QueryState>
    </StackScreen>
  );
}
