import type { ErrorCode } from '@cartload/domain/api/errors';

/** A refusal whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
