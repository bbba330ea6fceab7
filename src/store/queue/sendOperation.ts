import {isPlainObject} from '@reduxjs/toolkit';
import {isRequestError, type RequestError} from '../../api/requestError';
import {DEFERRED_INVALIDATION} from '../../api/cacheTags';
import {api} from '../../api/generated';
import {toPhotoUpload} from '../../api/photoUpload';
import type {AppThunk} from '../createStore';
import {isUpload} from './operations';
import type {OperationRequest, QueuedOperation} from './types';

export type SendResult = {response: unknown} | {error: RequestError};

type InitiateMutation = (
  args: unknown,
  options: {track: boolean},
) => AppThunk<Promise<{data?: unknown; error?: unknown}> & {abort: () => void}>;

/** Adds `options` to the body, which is the only argument that is an object. */
function addToBody(args: unknown, options: object): object {
  return Object.fromEntries(
    Object.entries(args as object).map(([name, value]) => [
      name,
      isPlainObject(value) ? {...value, ...options} : value,
    ]),
  );
}

function buildRequest(
  {id, isUndone, preview, request, savedAtMs, spaceId}: QueuedOperation,
  allowOverdraft: boolean,
): {endpoint: OperationRequest['endpoint']; args: object} {
  if (isUndone) {
    return {endpoint: 'undoEntry', args: {entryId: id, spaceId}};
  }
  if (!preview.entry) {
    return {endpoint: request.endpoint, args: request.args as object};
  }
  const queuedForMs = Math.max(0, Date.now() - savedAtMs);
  return {
    endpoint: request.endpoint,
    args: addToBody(request.args, {allowOverdraft, queuedForMs}),
  };
}

/** Makes one attempt at the operation, or at its Undo. The caller invalidates the cache. */
export function sendOperation(
  operation: QueuedOperation,
  allowOverdraft: boolean,
  signal: AbortSignal,
): AppThunk<Promise<SendResult>> {
  return async (dispatch, _getState, {services}) => {
    const photo =
      isUpload(operation) &&
      (await services.photoStore
        .findPhoto(operation.id)
        .catch(() => undefined));
    if (photo === undefined) {
      return {error: {code: 'photo_missing', status: null}};
    }
    const fileArgs = photo && {photoUpload: toPhotoUpload(photo)};
    const {endpoint, args} = buildRequest(operation, allowOverdraft);
    // `OperationRequest` has already matched the arguments to the endpoint.
    const initiate = api.endpoints[endpoint].initiate as InitiateMutation;
    const request = dispatch(
      initiate(
        {...args, ...fileArgs, ...DEFERRED_INVALIDATION},
        {track: false},
      ),
    );
    signal.addEventListener('abort', () => request.abort());
    const {data, error} = await request;
    if (error === undefined) {
      return {response: data};
    }
    return {
      error: isRequestError(error)
        ? error
        : {code: 'unexpected_response', status: null},
    };
  };
}
