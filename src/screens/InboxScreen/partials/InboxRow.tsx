import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {InboxItem} from '../../../api/generated';
import {Amount} from '../../../components/atoms/Amount';
import {Avatar} from '../../../components/atoms/Avatar';
import {Badge} from '../../../components/atoms/Badge';
import {IconTile} from '../../../components/atoms/IconTile';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {ListRow} from '../../../components/molecules/ListRow';
import {radii, spacing} from '../../../constants/dimensions';
import {useOpenNotification} from '../../../hooks/useOpenNotification';
import {useTheme} from '../../../hooks/useTheme';
import {describeItem, getItemTarget} from '../../../notifications/content';
import {formatTime} from '../../../utils/dates';
import {getRowAppearance} from '../mappers';
import {InvitationActions} from './InvitationActions';
import {JoinRequestActions} from './JoinRequestActions';

export function InboxRow({item}: {item: InboxItem}): ReactElement {
  const {t} = useTranslation('inbox');
  const {colors} = useTheme();
  const openNotification = useOpenNotification();
  const {subject, spaceId, isRead} = item;
  const {title, details} = describeItem(item);
  const {icon, tone, person, amountCentavos, badge} = getRowAppearance(subject);
  return (
    <>
      <ListRow
        title={title}
        titleColor={isRead ? 'textMuted' : 'text'}
        subtitle={details.join(' · ')}
        onPress={() => openNotification(getItemTarget(item))}
        leading={
          <IconTile
            icon={icon}
            tone={tone}
            corner={
              person && (
                <Avatar
                  name={person.name}
                  photoUrl={person.photoUrl}
                  size={18}
                />
              )
            }
          />
        }
        trailing={
          <>
            {amountCentavos ? <Amount centavos={amountCentavos} /> : null}
            {badge ? <Badge {...badge} /> : null}
            <Row gap="xs">
              {isRead ? null : (
                <View
                  role="img"
                  aria-label={t('unread')}
                  style={[styles.dot, {backgroundColor: colors.link}]}
                />
              )}
              <Text variant="label" color={isRead ? 'textMuted' : 'link'}>
                {formatTime(item.createdAt)}
              </Text>
            </Row>
          </>
        }
      />
      {subject.kind === 'invitation' ? (
        <View style={styles.actions}>
          <InvitationActions inviteId={subject.inviteId} />
        </View>
      ) : null}
      {subject.kind === 'join_request' && spaceId ? (
        <View style={subject.status === 'pending' && styles.actions}>
          <JoinRequestActions spaceId={spaceId} subject={subject} />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  dot: {width: spacing.sm, height: spacing.sm, borderRadius: radii.pill},
  actions: {paddingBottom: spacing.md},
});
