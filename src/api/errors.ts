import { i18n } from '../i18n';
import type { Schemas } from './types';

/** The server rejected a request. `message` is written for the user. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: Record<string, string[]>;

  constructor(status: number, body: Schemas['Error']) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
  }
}

/**
 * The request has no known outcome, and the server may have acted on it. That includes
 * `updateRequired`, because the phone can repeat a request whose first attempt was served.
 */
export class NetworkError extends Error {
  readonly reason: 'timeout' | 'unreachable' | 'updateRequired';

  constructor(reason: NetworkError['reason']) {
    super(`The request failed: ${reason}.`);
    this.reason = reason;
  }
}

/** A write got no response. Repeating it is safe, and reports its true outcome. */
export class UnconfirmedWriteError extends NetworkError {}

/** The user cancelled the request, or its session ended. No message is shown. */
export class CancelledError extends Error {}

/** Returns whether `error` is a request's rejection, failure or cancellation. */
export function isRequestError(error: unknown): boolean {
  return [ApiError, CancelledError, NetworkError].some(
    (errorClass) => error instanceof errorClass
  );
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns whether `error` proves that the server did not perform the request. */
export function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    error.code !== 'action_in_progress'
  );
}

/** Returns whether `error` is a rejection that repeating the request would not change. */
export function isPermanentRejection(error: unknown): error is ApiError {
  return isRejection(error) && error.status !== 429;
}

/** Returns whether `error`, from a token refresh, means that the server has ended the login. */
export function isLoginEnded(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** Returns the text to show for `error`, or undefined if there is nothing to show. */
export function describeError(error: unknown): string | undefined {
  if (!error || error instanceof CancelledError) {
    return undefined;
  }
  if (error instanceof ApiError) {
    return error.message;
  }
  if (error instanceof UnconfirmedWriteError) {
    return i18n.t('errors.unconfirmedWrite');
  }
  return i18n.t(
    error instanceof NetworkError
      ? `errors.${error.reason}`
      : 'errors.unexpected'
  );
}
