import { isPlanErrorCode, type ErrorCode } from '@cartload/domain/api/errors';

/**
 * `unreachable` is a timeout, a network error, or a response that is not the server's, such as a Wi-Fi login page.
 * `promptUnanswered` is a change of farm that was not requested, because it would leave a recovery prompt behind.
 */
export type ApiErrorCode = ErrorCode | 'unreachable' | 'promptUnanswered';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
  }
}

/** Returns null for an error that is not an ApiError. */
export function getApiErrorCode(error: unknown): ApiErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}

/** True for a 403 that the Upgrade screen resolves. */
export function isPlanRequiredError(error: unknown): boolean {
  return error instanceof ApiError && isPlanErrorCode(error.code);
}
