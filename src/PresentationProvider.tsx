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
import {usePhotoUri} from './hooks/usePhotoUri';
import {usePreferences} from './hooks/usePreferences';
import {ColorSchemeContext} from './hooks/useTheme';
import {i18n, selectLanguage} from './i18n/i18n';
import {useServices} from './services/ServicesContext';

function RemotePhoto({photoUrl, style}: RemotePhotoProps): ReactElement | null {
  const uri = usePhotoUri(photoUrl);
  return uri ? <Image source={{uri}} style={style} /> : null;
}

/** Passes the theme, language, connectivity and photos from the store to components. */
export function PresentationProvider({
  children,
}: PropsWithChildren): ReactElement {
  const {device} = useServices();
  const preferences = usePreferences();
  const isOnline = useIsOnline();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme =
    preferences.theme === 'system' ? systemScheme : preferences.theme;
  const language = preferences.language ?? selectLanguage(device.getLocale());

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
