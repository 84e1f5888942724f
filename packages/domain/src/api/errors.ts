/** Codes are stable: clients branch on them. Messages are for users and may change. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  'invalid-input': 400,
  'photo-not-uploaded': 400,
  'sign-in-failed': 401,
  unauthenticated: 401,
  forbidden: 403,
  'not-found': 404,
  conflict: 409,
  'id-taken': 409,
  'event-closed': 409,
  'capacity-below-sign-ups': 409,
  'onboarding-required': 409,
  'already-redeemed': 409,
  /** Not a refusal: the write was applied, and its subject has since been deleted or hidden. */
  gone: 410,
  'too-large': 413,
  'unsupported-media-type': 415,
  'rate-limited': 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** A message for each invalid field, keyed by the field's dotted path. */
export type FieldErrors = Record<string, string>;

/** A refusal. The server throws it, and the API client throws it again on the other side. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly fields: FieldErrors | undefined;

  constructor(code: ErrorCode, message: string, fields?: FieldErrors) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

export function createFieldError(
  field: string,
  message: string,
  code: ErrorCode = 'invalid-input',
): ApiError {
  return new ApiError(code, message, { [field]: message });
}

export function createInternalError(): ApiError {
  return new ApiError('internal', 'Something went wrong on our side. Try again.');
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** No response from our server arrived, so the request may or may not have been applied. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
  readonly reason: 'unreachable' | 'timeout';

  constructor(reason: NetworkError['reason'], cause?: unknown) {
    super(reason === 'timeout' ? 'The server is slow to answer' : "You're offline", { cause });
    this.reason = reason;
  }
}

/** True when the server says that the resource is gone, or that the user may not see it. */
export function isAccessError(error: unknown): boolean {
  return hasErrorCode(error, 'not-found', 'forbidden');
}

export function isOfflineError(error: Error): boolean {
  return error instanceof NetworkError && error.reason === 'unreachable';
}
