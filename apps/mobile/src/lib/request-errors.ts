import { ApiError, type ErrorCode } from '@tipahiya/shared';

/** The API gave no answer, so the request may or may not have taken effect. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** A rejection handler for a resource that may not exist. */
export function convertNotFoundToNull(error: unknown): null {
  if (hasErrorCode(error, 'NOT_FOUND')) return null;
  throw error;
}
