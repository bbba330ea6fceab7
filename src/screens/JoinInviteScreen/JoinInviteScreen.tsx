import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {InvitePreview} from '../../api/generated';
import {Button} from '../../components/atoms/Button';
import {Card} from '../../components/atoms/Card';
import {Column} from '../../components/atoms/Column';
import {HeroCard} from '../../components/atoms/HeroCard';
import type {IconName} from '../../components/atoms/Icon';
import {IconTile} from '../../components/atoms/IconTile';
import {Row} from '../../components/atoms/Row';
import {Text} from '../../components/atoms/Text';
import {Banner} from '../../components/molecules/Banner';
import {EmptyState} from '../../components/molecules/EmptyState';
import {ListSkeleton} from '../../components/molecules/ListSkeleton';
import {RequestButton} from '../../components/molecules/RequestButton';
import {QueryState} from '../../components/organisms/QueryState';
import {StackScreen} from '../../components/templates/StackScreen';
import type {RootScreenProps} from '../../navigation/rootStack';
import {useJoinInviteScreen} from './useJoinInviteScreen';

const GROUP_TILE_SIZE = 64;

function InviteSummary({preview}: {preview: InvitePreview}): ReactElement {
  const {t} = useTranslation('groups');
  return (
    <>
      <HeroCard gap="md">
        <Column align="center" gap="sm">
          <IconTile icon="account-group-outline" size={GROUP_TILE_SIZE} />
          <Text color="accent" align="center">
            {t('invite.invitedBy', {name: preview.inviterName})}
          </Text>
          <Text role="heading" variant="title" align="center">
            {preview.groupName}
          </Text>
        </Column>
      </HeroCard>
      {preview.spaceId ? (
        <Banner tone="positive" message={t('invite.alreadyMember')} />
      ) : (
        <Card gap="lg">
          {preview.needsApproval ? (
            <InviteFact
              icon="account-check-outline"
              text={t('invite.needsApproval')}
            />
          ) : null}
          <InviteFact icon="eye-outline" text={t('invite.disclosure')} />
          <InviteFact icon="lock-outline" text={t('invite.privacy')} />
        </Card>
      )}
    </>
  );
}

function InviteFact({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <Row gap="md">
      <IconTile icon={icon} />
      <Text fill>{text}</Text>
    </Row>
  );
}

function getAcceptLabelKey({
  spaceId,
  needsApproval,
}: InvitePreview): 'open' | 'ask' | 'accept' {
  if (spaceId) {
    return 'open';
  }
  return needsApproval ? 'ask' : 'accept';
}

export function JoinInviteScreen(
  props: RootScreenProps<'JoinInvite'>,
): ReactElement {
  const {t} = useTranslation(['groups', 'errors', 'common']);
  const {previewQuery, refusal, error, isAccepting, accept, decline} =
    useJoinInviteScreen(props);
  const preview = previewQuery.currentData;

  if (refusal) {
    const isInvalid = refusal === 'invite_invalid';
    return (
      <StackScreen title={t('invite.title')}>
        <EmptyState
          icon={isInvalid ? 'link-variant-off' : 'email-lock-outline'}
          tone="warning"
          title={t(
            isInvalid ? 'errors:invite_invalid' : 'invite.otherEmailTitle',
          )}
          message={t(
            isInvalid
              ? 'invite.invalidMessage'
              : 'errors:invite_for_other_email',
          )}
          action={{label: t('common:close'), onPress: props.navigation.goBack}}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('invite.title')}
      footer={
        preview ? (
          <Column gap="sm">
            <RequestButton
              label={t(`invite.${getAcceptLabelKey(preview)}`)}
              loading={isAccepting}
              error={error}
              onPress={() => accept(preview)}
            />
            {decline ? (
              <Button
                variant="text"
                label={t('invite.decline')}
                disabled={isAccepting}
                onPress={decline}
              />
            ) : null}
          </Column>
        ) : undefined
      }>
      <QueryState
        query={previewQuery}
        skeleton={<ListSkeleton hasHero rowCount={2} />}>
        {data => <InviteSummary preview={data} />}
      </QueryState>
    </StackScreen>
  );
}
