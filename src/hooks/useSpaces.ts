import {useCallback} from 'react';

import type {Space} from '../api/generated';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectSpaces} from '../store/selectors';
import {spaceSelected} from '../store/sessionSlice';
import {enterSpace} from '../store/spaces';

export interface Spaces {
  spaces: Space[];
  selectSpace: (spaceId: string) => void;
  /** Switches at once to a space that the user has just created or joined. */
  enterSpace: (space: Space) => void;
}

export function useSpaces(): Spaces {
  const dispatch = useAppDispatch();
  return {
    spaces: useAppSelector(selectSpaces),
    selectSpace: useCallback(
      (spaceId: string) => dispatch(spaceSelected(spaceId)),
      [dispatch],
    ),
    enterSpace: useCallback(
      (space: Space) => dispatch(enterSpace(space)),
      [dispatch],
    ),
  };
}
