import {useEffect, useRef, useState} from 'react';

import {showSnackbar} from '../components/organisms/Snackbar';
import {i18n} from '../i18n/i18n';
import {useAppSelector} from '../store/hooks';
import {selectCurrentSpace, selectSpaces} from '../store/selectors';

/** Counts and announces the times that the user left the current group or was removed from it. */
export function useEndedMembershipCount(): number {
  const spaces = useAppSelector(selectSpaces);
  const space = useAppSelector(selectCurrentSpace);
  const previousSpace = useRef(space);
  const [count, setCount] = useState(0);

  useEffect(() => {
    const previous = previousSpace.current;
    previousSpace.current = space;
    if (
      previous?.kind === 'group' &&
      space &&
      !spaces.some(({id}) => id === previous.id)
    ) {
      setCount(value => value + 1);
      showSnackbar({
        message: i18n.t('groups:members.ended', {name: previous.name}),
      });
    }
  }, [space, spaces]);

  return count;
}
