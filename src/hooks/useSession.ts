import {useMemo} from 'react';

import {api} from '../api/generated';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {isUnsent} from '../store/queue/operations';
import {
  selectSessionError,
  selectSessionStatus,
  type SessionStatus,
} from '../store/selectors';
import {
  signIn,
  signOut,
  type NewSession,
  type SignOutOptions,
} from '../store/session';

interface SessionActions {
  signIn: (session: NewSession) => Promise<void>;
  signOut: (options?: SignOutOptions) => Promise<void>;
  /** Retries after `loadError`. */
  reload: () => void;
}

export interface Session extends SessionActions {
  status: SessionStatus;
  /** Why the status stays `loading`. */
  loadError: unknown;
  /** The entries that exist only on this device. They are sent after the next sign-in. */
  unsentCount: number;
}

export function useSession(): Session {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSessionStatus);
  const loadError = useAppSelector(selectSessionError);
  const unsentCount = useAppSelector(
    state => state.queue.filter(isUnsent).length,
  );
  const actions = useMemo<SessionActions>(
    () => ({
      signIn: session => dispatch(signIn(session)),
      signOut: options => dispatch(signOut(options)),
      reload: () => {
        dispatch(api.util.invalidateTags(['Space']));
      },
    }),
    [dispatch],
  );
  return {...actions, status, loadError, unsentCount};
}
