import {CommonActions} from '@react-navigation/native';
import {
  act,
  renderAsync,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import {App} from '../src/App';
import type {AppRoute} from '../src/navigation/appRoute';
import {navigationRef} from '../src/navigation/rootStack';
import {
  createFakeServices,
  type FakeServices,
} from './fakes/createFakeServices';
import {storeSession} from './storeSession';

export interface RenderAppOptions {
  /** The selected space. Defaults to Personal. */
  space?: {id: string};
  /** A screen to open over Home. */
  route?: AppRoute;
  isSignedIn?: boolean;
  services?: FakeServices;
}

export interface RenderedApp {
  services: FakeServices;
  user: ReturnType<typeof userEvent.setup>;
  setOnline: (isOnline: boolean) => Promise<void>;
  /** Closes the app and starts it again with the same storage. */
  restart: () => Promise<void>;
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function openRoute({name, params}: AppRoute): Promise<void> {
  await waitFor(() =>
    expect(
      navigationRef.isReady() && navigationRef.getRootState().routeNames,
    ).toContain(name),
  );
  await act(async () => {
    navigationRef.dispatch(CommonActions.navigate(name, params));
  });
}

/** Starts the whole app against the in-memory server, signed in as its default user. */
export async function renderApp({
  space,
  route,
  isSignedIn = true,
  services = createFakeServices(),
}: RenderAppOptions = {}): Promise<RenderedApp> {
  if (isSignedIn) {
    await storeSession(services, space);
  }
  await renderAsync(<App services={services} />);
  if (route) {
    await openRoute(route);
  }
  return {
    services,
    user: userEvent.setup({advanceTimers: jest.advanceTimersByTime}),
    setOnline: isOnline =>
      act(async () => services.networkMonitor.setOnline(isOnline)),
    restart: async () => {
      // The cache is written shortly after it changes.
      await advanceTime(1_000);
      await screen.unmountAsync();
      await renderAsync(<App services={services} />);
    },
  };
}
