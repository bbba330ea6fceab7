import type {User} from '../api/generated';
import {useAppSelector} from '../store/hooks';
import {selectUser} from '../store/selectors';

export function useCurrentUser(): User {
  const user = useAppSelector(selectUser);
  if (!user) {
    throw new Error(
      'useCurrentUser requires the session status needsProfile or signedIn',
    );
  }
  return user;
}
