import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {OverlayProvider} from './components/organisms/OverlayProvider';
import {RenderErrorScreen} from './components/templates/RenderErrorScreen';
import {PresentationProvider} from './PresentationProvider';
import {RootNavigator} from './navigation/RootNavigator';
import {NotificationSync} from './notifications/NotificationSync';
import type {Services} from './services/Services';
import {ServicesContext} from './services/ServicesContext';
import {StoreProvider} from './store/StoreProvider';

export function App({services}: {services: Services}): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreProvider>
            <PresentationProvider>
              <NotificationSync />
              <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                <OverlayProvider>
                  <RootNavigator />
                </OverlayProvider>
              </ErrorBoundary>
            </PresentationProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
