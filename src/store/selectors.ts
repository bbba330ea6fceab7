import {api, type Space, type User} from '../api/generated';
import type {RootState} from './createStore';

export type SessionStatus =
  'restoring' | 'signedOut' | 'loading' | 'needsProfile' | 'signedIn';

const NO_SPACES: Space[] = [];
const selectUserQuery = api.endpoints.getMe.select();
const selectSpacesQuery = api.endpoints.listSpaces.select();

export function selectUser(state: RootState): User | undefined {
  return selectUserQuery(state).data;
}

export function selectSpaces(state: RootState): Space[] {
  return selectSpacesQuery(state).data ?? NO_SPACES;
}

/** The selected space, or Personal when the user is no longer in it. */
export function selectCurrentSpace(state: RootState): Space | undefined {
  const spaces = selectSpaces(state);
  return (
    spaces.find(space => space.id === state.session.selectedSpaceId) ??
    spaces.find(space => space.kind === 'personal')
  );
}

export function selectSessionStatus(state: RootState): SessionStatus {
  const {isRestored, credentials} = state.session;
  if (!credentials) {
    return isRestored ? 'signedOut' : 'restoring';
  }
  const user = selectUser(state);
  if (user && !user.nickname) {
    return 'needsProfile';
  }
  return user && selectCurrentSpace(state) ? 'signedIn' : 'loading';
}

/** Why the profile or the list of spaces failed to load. */
export function selectSessionError(state: RootState): unknown {
  const failedQuery = [selectUserQuery(state), selectSpacesQuery(state)].find(
    query => query.isError,
  );
  return failedQuery?.error;
}
