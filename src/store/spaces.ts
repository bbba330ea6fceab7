import {api, type Space} from '../api/generated';
import type {AppThunk} from './createStore';
import {spaceSelected} from './sessionSlice';

/** Selects `space` without waiting for the list of spaces to be refetched. */
export function enterSpace(space: Space): AppThunk {
  return dispatch => {
    dispatch(
      api.util.updateQueryData('listSpaces', undefined, spaces => {
        if (!spaces.some(({id}) => id === space.id)) {
          spaces.push(space);
        }
      }),
    );
    dispatch(spaceSelected(space.id));
  };
}
