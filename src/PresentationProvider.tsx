import {
  useLayoutEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Image, StatusBar, useColorScheme} from 'react-native';

import {
  OfflineContext,
  RemotePhotoContext,
  type RemotePhotoProps,
} from './components/contexts';
import {useIsOnline} from './hooks/useIsOnline';
import {useLanguage} from './hooks/useLanguage';
import {usePhotoUri} from './hooks/usePhotoUri';
import {usePreferences} from './hooks/usePreferences';
import {ColorSchemeContext} from './hooks/useTheme';
import {i18n} from './i18n/i18n';

function RemotePhoto({photoUrl, style}: RemotePhotoProps): ReactElement | null {
  const uri = usePhotoUri(photoUrl);
  return uri ? <Image source={{uri}} style={style} /> : null;
}

/** Passes the theme, language, connectivity and photos from the store to components. */
export function PresentationProvider({
  children,
}: PropsWithChildren): ReactElement {
  const preferences = usePreferences();
  const isOnline = useIsOnline();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme =
    preferences.theme === 'system' ? systemScheme : preferences.theme;
  const language = useLanguage();

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return (
    <ColorSchemeContext value={scheme}>
      <OfflineContext value={!isOnline}>
        <RemotePhotoContext value={RemotePhoto}>
          <StatusBar
            barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
          />
          {children}
        </RemotePhotoContext>
      </OfflineContext>
    </ColorSchemeContext>
  );
}
