import { HttpException } from '@nestjs/common';
import { isDatabaseUnavailable } from '@tipahiya/database';
import { ApiError } from '@tipahiya/shared';
import { z } from 'zod';

type ValidationIssues = Parameters<typeof z.prettifyError>[0]['issues'];

const MAX_REPORTED_ISSUE_COUNT = 5;

export function createValidationError(issues: ValidationIssues): ApiError {
  const descriptions = issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${z.core.toDotPath(issue.path ?? []) || 'input'}: ${issue.message}`);
  return new ApiError('INVALID_INPUT', descriptions.join('; '));
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error))
    return new ApiError('DATABASE_UNAVAILABLE', 'the database is unavailable');

  // The router and the body parser throw HttpException.
  if (error instanceof HttpException && error.getStatus() < 500) {
    if (error.getStatus() === 404) return new ApiError('NOT_FOUND', 'no route matches the method and path');
    if (error.getStatus() === 413)
      return new ApiError('PAYLOAD_TOO_LARGE', "the body exceeds this route's size limit");
    return new ApiError('INVALID_INPUT', error.message);
  }
  return new ApiError('INTERNAL_ERROR', 'internal server error');
}
