import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Invite} from '../../../api/generated';
import {Button} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {Column} from '../../../components/atoms/Column';
import {IconTile} from '../../../components/atoms/IconTile';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {Banner} from '../../../components/molecules/Banner';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {formatSpaceDate} from '../mappers';
import {useSheetTarget} from '../useSheetTarget';
import {EmailInviteSheet} from './EmailInviteSheet';
import {InviteQrCode} from './InviteQrCode';
import {QrInviteSheet} from './QrInviteSheet';

const QR_CODE_SIZE = 104;
const PLACEHOLDER_SIZE = 64;

interface InviteCardProps {
  /** The group's open "ask to join" invite. */
  code: Invite | undefined;
  onRevoke: (invite: Invite) => void;
}

export function InviteCard({code, onRevoke}: InviteCardProps): ReactElement {
  const {t} = useTranslation('groups');
  const currentSpace = useCurrentSpace();
  const isOnline = useIsOnline();
  const qrSheet = useSheetTarget();
  const emailSheet = useSheetTarget();
  return (
    <Card gap="md">
      <Row gap="md">
        {code?.link ? (
          <InviteQrCode link={code.link} size={QR_CODE_SIZE} />
        ) : (
          <IconTile icon="account-plus-outline" size={PLACEHOLDER_SIZE} />
        )}
        <Column fill gap="xs">
          <Text variant="bodyStrong">
            {t(code ? 'invites.scanToAsk' : 'invites.cardTitle')}
          </Text>
          <Text variant="caption" color="textMuted">
            {code
              ? t('invites.askToJoinValidity', {
                  date: formatSpaceDate(code.expiresAt, currentSpace),
                })
              : t('invites.cardMessage')}
          </Text>
        </Column>
      </Row>
      {isOnline ? (
        <Row wrap gap="sm">
          <View style={styles.action}>
            <Button
              variant="secondary"
              size="small"
              icon="qrcode"
              label={t('invites.showQr')}
              onPress={() => qrSheet.open()}
            />
          </View>
          <View style={styles.action}>
            <Button
              variant="secondary"
              size="small"
              icon="email-outline"
              label={t('invites.byEmail')}
              onPress={() => emailSheet.open()}
            />
          </View>
        </Row>
      ) : (
        <Banner tone="warning" icon="wifi-off" message={t('invites.offline')} />
      )}
      <QrInviteSheet
        key={`qr-${qrSheet.key}`}
        {...qrSheet.control}
        code={code}
        onRevoke={onRevoke}
      />
      <EmailInviteSheet
        key={`email-${emailSheet.key}`}
        {...emailSheet.control}
      />
    </Card>
  );
}

// The buttons share a line where both labels fit, and stack otherwise.
const styles = StyleSheet.create({action: {flexGrow: 1}});
