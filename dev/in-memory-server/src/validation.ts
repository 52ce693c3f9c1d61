import { ApiError, type Role, type User } from '@tipahiya/shared';
import { z } from 'zod';

export function parseInput<Input>(schema: z.ZodType<Input>, input: unknown): Input {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('INVALID_INPUT', z.prettifyError(result.error));
  return result.data;
}

export function assertRole(user: User, role: Role): void {
  if (user.role !== role)
    throw new ApiError('WRONG_ROLE', `role is ${user.role ?? 'not set'}, expected ${role}`);
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // The errors of Express's body parser have an HTTP status.
  const { status } = error as { status?: number };
  if (status === undefined) return new ApiError('INTERNAL_ERROR', String(error));
  return new ApiError(status === 413 ? 'PAYLOAD_TOO_LARGE' : 'INVALID_INPUT', String(error));
}
