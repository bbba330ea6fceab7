import {useEffect, type ReactElement} from 'react';

import {showSnackbar} from '../../components/organisms/Snackbar';
import {useSession} from '../../hooks/useSession';
import {i18n} from '../../i18n/i18n';
import type {RootScreenProps} from '../../navigation/rootStack';
import {useServices} from '../../services/ServicesContext';
import {savePendingInvite} from '../../store/pendingInvite';
import {SessionLoadingScreen} from '../SessionLoadingScreen/SessionLoadingScreen';

/** Receives an invite link. It opens the invite, or keeps it until the user is signed in. */
export function InviteLinkScreen({
  navigation,
  route,
}: RootScreenProps<'InviteLink'>): ReactElement {
  const {token} = route.params;
  const {status} = useSession();
  const {storage} = useServices();

  useEffect(() => {
    async function deferInvite(): Promise<void> {
      try {
        await savePendingInvite(storage, token);
        if (status !== 'signedIn') {
          showSnackbar({message: i18n.t('groups:join.signInFirst')});
        }
      } catch {
        showSnackbar({message: i18n.t('errors:device_storage_failed')});
      }
      // A link that starts the app has no screen beneath it.
      if (navigation.canGoBack()) {
        navigation.goBack();
      } else {
        navigation.reset({
          routes: [{name: navigation.getState().routeNames[0]}],
        });
      }
    }

    if (status === 'signedIn' && navigation.canGoBack()) {
      navigation.replace('JoinInvite', {token});
    } else if (status !== 'loading') {
      deferInvite();
    }
  }, [navigation, status, storage, token]);

  return <SessionLoadingScreen />;
}
