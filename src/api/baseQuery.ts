import type {BaseQueryApi, BaseQueryFn} from '@reduxjs/toolkit/query';
import axios, {type ResponseType} from 'axios';
import type {RootState, ThunkExtra} from '../store/createStore';
import {readWithPendingIds} from '../store/queue/pendingIds';
import {sessionEnded} from '../store/sessionSlice';
import {isPhotoUpload, toFormData} from './photoUpload';
import {translateRemovedMemberName} from './removedMemberNames';
import {toRequestError, type RequestError} from './requestError';

// Android's HTTP client has no timeout of its own.
const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;

export interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  responseType?: ResponseType;
}

async function sendRequest<Data>(
  {body, ...request}: ApiRequest,
  {dispatch, extra, getState, signal}: BaseQueryApi,
): Promise<Data> {
  const getToken = (): string | undefined =>
    (getState() as RootState).session.credentials?.token;
  const token = getToken();
  const isUpload = isPhotoUpload(body);
  try {
    const response = await axios.request<Data>({
      ...request,
      baseURL: (extra as ThunkExtra).services.apiUrl,
      // The token must never go to a host that a response names.
      allowAbsoluteUrls: false,
      data: isUpload ? toFormData(body) : body,
      headers: {
        ...(token && {Authorization: `Bearer ${token}`}),
        ...(isUpload && {'Content-Type': 'multipart/form-data'}),
      },
      parseReviver: translateRemovedMemberName,
      timeout: isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      signal,
    });
    // A proxy's page can have status 200. It must not acknowledge a write or enter the cache.
    if (String(response.headers['content-type']).startsWith('text/html')) {
      throw new Error(`The response of ${request.url} is an HTML page`);
    }
    return response.data;
  } catch (cause) {
    // A late 401 for an earlier token must not end the current session.
    if (toRequestError(cause).status === 401 && token && token === getToken()) {
      dispatch(sessionEnded());
    }
    throw cause;
  }
}

export const baseQuery: BaseQueryFn<ApiRequest, unknown, RequestError> = async (
  request,
  queryApi,
) => {
  const {params} = request;
  try {
    if (params && 'pendingIds' in params) {
      const data = await readWithPendingIds(
        () => (queryApi.getState() as RootState).queue,
        pendingIds =>
          sendRequest({...request, params: {...params, pendingIds}}, queryApi),
      );
      return {data};
    }
    return {data: await sendRequest(request, queryApi)};
  } catch (cause) {
    return {error: toRequestError(cause)};
  }
};
