import type {AppThunk} from '../createStore';
import {isUpload} from './operations';
import type {QueuedOperation} from './types';

/** Deletes the files of the uploads among `operations`, which have left the queue. */
export function deleteStoredPhotos(
  operations: QueuedOperation[],
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {services}) => {
    await Promise.all(
      operations
        .filter(isUpload)
        .map(({id}) => services.photoStore.deletePhoto(id)),
    );
  };
}
