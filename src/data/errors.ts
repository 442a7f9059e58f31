import { isAxiosError } from 'axios';

import type { Schemas } from './types';

/** A failed request, as a serialisable value with a message fit to show. */
export type RequestError = Schemas['ApiError'] & {
  /** Null when the API did not answer: no network, a timeout or a proxy error. */
  status: number | null;
};

const UNREACHABLE_ERROR: RequestError = {
  code: 'unreachable',
  fieldErrors: {},
  message: "Can't reach Watchpost. Check your connection and try again.",
  status: null,
};

const UNEXPECTED_ERROR: RequestError = {
  ...UNREACHABLE_ERROR,
  code: 'unexpected',
  message: 'Something went wrong on this phone. Try again.',
};

const TRANSIENT_STATUSES = [401, 408, 429];

function isApiError(value: unknown): value is Schemas['ApiError'] {
  return typeof value === 'object' && value !== null && 'fieldErrors' in value;
}

/** Converts anything that a request or `unwrap()` throws. */
export function toRequestError(error: unknown): RequestError {
  if (!isAxiosError<unknown>(error)) {
    return isApiError(error) ? { status: null, ...error } : UNEXPECTED_ERROR;
  }
  const { response } = error;
  return response && isApiError(response.data)
    ? { ...response.data, status: response.status }
    : UNREACHABLE_ERROR;
}

/** True when repeating the same request would get the same refusal. */
export function isPermanentError({ status }: RequestError): boolean {
  return (
    status !== null && status < 500 && !TRANSIENT_STATUSES.includes(status)
  );
}

/** True when the record is gone, or is no longer the user's to see. */
export function isAccessError({ status }: RequestError): boolean {
  return status === 403 || status === 404;
}
