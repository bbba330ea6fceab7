import {useEffect, useRef} from 'react';

import {useUpdateMeMutation} from '../api/generated';
import {useIsOnline} from '../hooks/useIsOnline';
import {useLanguage} from '../hooks/useLanguage';
import {useAppSelector} from './hooks';
import {selectUser} from './selectors';

/** Copies the app's language to the profile, where it selects that of invitations and of a new group's categories. */
export function LanguageSync(): null {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const user = useAppSelector(state =>
    state.session.credentials ? selectUser(state) : undefined,
  );
  const [updateMe] = useUpdateMeMutation();
  // Each choice is sent once, or two phones with different languages would overwrite each other endlessly.
  const sentKey = useRef<string>(undefined);

  useEffect(() => {
    const key = `${user?.id}:${language}`;
    if (
      !user ||
      !isOnline ||
      user.language === language ||
      sentKey.current === key
    ) {
      return;
    }
    sentKey.current = key;
    updateMe({profileUpdate: {language}}).then(({error}) => {
      if (error) {
        sentKey.current = undefined;
      }
    });
  }, [isOnline, language, updateMe, user]);

  return null;
}
