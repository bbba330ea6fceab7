import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../../api/errors';
import {
  useListTimeZonesQuery,
  type TimeZoneOption,
  type User,
} from '../../api/generated';
import type {QueryResult} from '../../components/organisms/QueryState';
import {showSnackbar} from '../../components/organisms/Snackbar';
import {useConfirm} from '../../hooks/useConfirm';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {
  useProfileEditor,
  type ProfileEditor,
} from '../../hooks/useProfileEditor';
import {useSession} from '../../hooks/useSession';

interface ProfileModel {
  user: User;
  editor: ProfileEditor;
  timeZonesQuery: QueryResult<TimeZoneOption[]>;
  isSigningOut: boolean;
  changeTimeZone: (timeZone: string) => void;
  confirmSignOut: () => void;
}

export function useProfileScreen(): ProfileModel {
  const {t} = useTranslation('profile');
  const confirm = useConfirm();
  const {signOut, unsentCount} = useSession();
  const editor = useProfileEditor();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message:
        unsentCount > 0
          ? t('signOut.unsent', {count: unsentCount})
          : t('signOut.message'),
      confirmLabel: t('signOut.label'),
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) {
      setIsSigningOut(true);
      await signOut();
    }
  }

  return {
    user: useCurrentUser(),
    editor,
    timeZonesQuery: useListTimeZonesQuery(),
    isSigningOut,
    changeTimeZone: timeZone =>
      editor
        .updateProfile({timeZone})
        .catch(error => showSnackbar({message: getErrorMessage(error)})),
    confirmSignOut,
  };
}
