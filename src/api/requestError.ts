import {isAxiosError} from 'axios';
import type {Problem} from './generated';

/** A failure that has no problem document from the server. */
export interface ClientError {
  code:
    | 'network_unreachable'
    | 'unexpected_response'
    | 'device_storage_failed'
    | 'photo_missing'
    | 'queue_full';
  status: number | null;
}

export type RequestError = Problem | ClientError;

export function isRequestError(value: unknown): value is RequestError {
  return (
    typeof value === 'object' &&
    value !== null &&
    'code' in value &&
    typeof value.code === 'string' &&
    'status' in value
  );
}

export function toRequestError(cause: unknown): RequestError {
  if (!isAxiosError(cause)) {
    return {code: 'unexpected_response', status: null};
  }
  if (!cause.response) {
    return {code: 'network_unreachable', status: null};
  }
  const {data, status} = cause.response;
  return isRequestError(data) ? data : {code: 'unexpected_response', status};
}
