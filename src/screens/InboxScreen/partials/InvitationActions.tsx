import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../../../api/errors';
import {
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
} from '../../../api/generated';
import {Button} from '../../../components/atoms/Button';
import {Row} from '../../../components/atoms/Row';
import {showSnackbar} from '../../../components/organisms/Snackbar';
import {useOpenGroup} from '../../../hooks/useOpenGroup';
import {useConfirmedRequest} from '../../../hooks/useConfirmedRequest';

export function InvitationActions({
  inviteId,
}: {
  inviteId: string;
}): ReactElement {
  const {t} = useTranslation('inbox');
  const openGroup = useOpenGroup();
  const sendConfirmed = useConfirmedRequest();
  const [acceptInvitation, acceptance] = useAcceptInvitationMutation();
  const [declineInvitation, refusal] = useDeclineInvitationMutation();

  async function accept(): Promise<void> {
    const {data, error} = await acceptInvitation({inviteId});
    if (data?.outcome === 'joined') {
      await openGroup(data.spaceId);
    } else {
      showSnackbar({message: getErrorMessage(error)});
    }
  }

  function confirmDecline(): void {
    sendConfirmed(
      {
        title: t('declineTitle'),
        message: t('declineMessage'),
        confirmLabel: t('decline'),
      },
      () => declineInvitation({inviteId}),
    );
  }

  return (
    <Row gap="md">
      <Button
        fill
        variant="secondary"
        size="small"
        label={t('decline')}
        loading={refusal.isLoading}
        onPress={confirmDecline}
      />
      <Button
        fill
        size="small"
        label={t('accept')}
        loading={acceptance.isLoading}
        onPress={accept}
      />
    </Row>
  );
}
