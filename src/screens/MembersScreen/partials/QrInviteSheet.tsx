import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useCreateInviteMutation,
  type Invite,
  type InviteKind,
  type Role,
} from '../../../api/generated';
import {Button} from '../../../components/atoms/Button';
import {Text} from '../../../components/atoms/Text';
import {RequestButton} from '../../../components/molecules/RequestButton';
import {SegmentedControl} from '../../../components/molecules/SegmentedControl';
import {Sheet} from '../../../components/organisms/Sheet';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useServices} from '../../../services/ServicesContext';
import {formatSpaceDate} from '../mappers';
import type {SheetControl} from '../useSheetTarget';
import {InviteQrCode} from './InviteQrCode';
import {RolePicker} from './RolePicker';

const QR_CODE_SIZE = 200;

type QrKind = Exclude<InviteKind, 'email'>;

interface QrInviteSheetProps extends SheetControl {
  /** The group's open "ask to join" invite. */
  code: Invite | undefined;
  onRevoke: (invite: Invite) => void;
}

export function QrInviteSheet({
  code,
  onRevoke,
  ...sheetProps
}: QrInviteSheetProps): ReactElement {
  const {t} = useTranslation('groups');
  const currentSpace = useCurrentSpace();
  const {fileSharer} = useServices();
  const [createInvite, {error, isLoading}] = useCreateInviteMutation();
  const [kind, setKind] = useState<QrKind>('ask_to_join');
  const [role, setRole] = useState<Role>('view');
  // The server stores only a hash of these tokens, so the response is the only copy of a link.
  const [createdInvites, setCreatedInvites] = useState<
    Partial<Record<QrKind, Invite>>
  >({});
  const isOnePerson = kind === 'one_person';
  const invite = createdInvites[kind] ?? (isOnePerson ? undefined : code);

  async function createCode(): Promise<void> {
    const {data} = await createInvite({
      spaceId: currentSpace.spaceId,
      createInviteRequest: isOnePerson ? {kind, role} : {kind},
    });
    setCreatedInvites(invites => ({...invites, [kind]: data}));
  }

  function shareLink(link: string): void {
    const {name} = currentSpace.space;
    fileSharer.shareText({
      title: name,
      text: t('invites.shareText', {name, link}),
    });
  }

  function revokeCode(openInvite: Invite): void {
    sheetProps.onClose();
    onRevoke(openInvite);
  }

  const link = invite?.link;
  return (
    <Sheet
      {...sheetProps}
      title={t('invites.qrTitle')}
      footer={
        link ? (
          <Button
            icon="share-variant-outline"
            label={t('invites.share')}
            onPress={() => shareLink(link)}
          />
        ) : (
          <RequestButton
            label={t('invites.createQr')}
            loading={isLoading}
            error={error}
            onPress={createCode}
          />
        )
      }>
      <SegmentedControl
        options={[
          {value: 'ask_to_join', label: t('invites.askToJoin')},
          {value: 'one_person', label: t('invites.onePerson')},
        ]}
        value={kind}
        onChange={setKind}
      />
      {link ? (
        <>
          <InviteQrCode link={link} size={QR_CODE_SIZE} />
          <Text color="textMuted" align="center">
            {t(
              isOnePerson
                ? 'invites.onePersonValidity'
                : 'invites.askToJoinValidity',
              {
                role: t(`roles.${invite.role}.name`),
                date: formatSpaceDate(invite.expiresAt, currentSpace),
              },
            )}
          </Text>
          <Button
            variant="text"
            size="small"
            label={t('invites.revokeCode')}
            onPress={() => revokeCode(invite)}
          />
        </>
      ) : (
        <>
          <Text color="textMuted">
            {t(
              isOnePerson
                ? 'invites.onePersonExplanation'
                : 'invites.askToJoinExplanation',
            )}
          </Text>
          {isOnePerson ? <RolePicker value={role} onChange={setRole} /> : null}
        </>
      )}
    </Sheet>
  );
}
