import { z } from 'zod';

/** Every error code that the API returns, with its HTTP status. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  INVALID_INPUT: 400,
  INVALID_PHOTO: 400,
  ROUTE_TOO_SHORT: 400,
  ROUTE_TOO_LONG: 400,
  UNAUTHENTICATED: 401,
  INVALID_CODE: 401,
  WRONG_ROLE: 403,
  DRIVER_NOT_VERIFIED: 403,
  NOT_FOUND: 404,
  ROLE_ALREADY_SET: 409,
  ACTIVE_TRIP_EXISTS: 409,
  TIP_RATE_CHANGED: 409,
  TRIP_ID_IN_USE: 409,
  TRIP_ALREADY_ASSIGNED: 409,
  HAIL_EXPIRED: 409,
  INVALID_TRIP_STATUS: 409,
  FARE_ALREADY_SET: 409,
  TRIP_ALREADY_RATED: 409,
  FAVOURITE_LIMIT_REACHED: 409,
  FAVOURITE_LABEL_IN_USE: 409,
  TIP_BALANCE_UNSETTLED: 409,
  PAYLOAD_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  PHONE_LOCKED: 429,
  INTERNAL_ERROR: 500,
  DATABASE_UNAVAILABLE: 503,
  SMS_UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'ErrorResponse' });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** A refused request. `message` is for programmers; the app shows its own text for `code`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }

  get httpStatus(): number {
    return HTTP_STATUS_BY_ERROR_CODE[this.code];
  }

  toResponse(): ErrorResponse {
    return { code: this.code, message: this.message, retryAfterSeconds: this.retryAfterSeconds };
  }
}
