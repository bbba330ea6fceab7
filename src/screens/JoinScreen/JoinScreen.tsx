import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Button} from '../../components/atoms/Button';
import {Card} from '../../components/atoms/Card';
import {Banner} from '../../components/molecules/Banner';
import {FormTextField} from '../../components/molecules/FormTextField';
import {StackScreen} from '../../components/templates/StackScreen';
import {useIsOnline} from '../../hooks/useIsOnline';
import {i18n} from '../../i18n/i18n';
import {InvitationBanners} from '../../navigation/InvitationBanners';
import type {RootScreenProps} from '../../navigation/rootStack';
import {findInviteToken} from '../../utils/inviteLinks';
import {InviteScanner} from './partials/InviteScanner';

const linkFormSchema = z.object({
  link: z
    .string()
    .transform(text => findInviteToken(text) ?? '')
    .refine(token => token !== '', {
      error: () => i18n.t('groups:join.linkInvalid'),
    }),
});

export function JoinScreen({
  navigation,
}: RootScreenProps<'Join'>): ReactElement {
  const {t} = useTranslation('groups');
  const isOnline = useIsOnline();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: {link: ''},
  });

  function openInvite(token: string): void {
    navigation.navigate('JoinInvite', {token});
  }

  const submitLink = handleSubmit(({link: token}) => openInvite(token));

  return (
    <StackScreen title={t('join.title')}>
      {isOnline ? null : (
        <Banner tone="warning" icon="wifi-off" message={t('invites.offline')} />
      )}
      <InvitationBanners />
      <InviteScanner onScan={openInvite} />
      <Card gap="md">
        <FormTextField
          control={control}
          name="link"
          label={t('join.link')}
          placeholder={t('join.linkPlaceholder')}
          icon="link-variant"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submitLink}
        />
        <Button
          variant="secondary"
          size="small"
          label={t('join.openLink')}
          onPress={submitLink}
        />
      </Card>
    </StackScreen>
  );
}
