import { ApiError } from '@tipahiya/shared';
import type { TFunction } from 'i18next';
import { NetworkError } from '@/lib/request-errors';

function getRetryAdvice(t: TFunction, retryAfterSeconds: number | undefined): string {
  if (retryAfterSeconds === undefined) return t('errors.retryLater');
  if (retryAfterSeconds < 60) return t('errors.retryInSeconds', { count: retryAfterSeconds });
  return t('errors.retryInMinutes', { count: Math.ceil(retryAfterSeconds / 60) });
}

/** Returns the text that a user sees for the error of a query or a mutation. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (error instanceof NetworkError) return t('errors.network');
  if (!(error instanceof ApiError)) return t('errors.unexpected');

  const message = t(`errors.api.${error.code}`);
  return error.httpStatus === 429 ? `${message} ${getRetryAdvice(t, error.retryAfterSeconds)}` : message;
}
