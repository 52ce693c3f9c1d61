import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, LoadingState } from '@/components/ui';
import { getErrorMessage } from '@/i18n/error-message';
import { NetworkError } from '@/lib/request-errors';

interface RequestErrorProps {
  /** Nothing is shown for null. */
  error: Error | null;
  /** Omit it where the button that sent the request is still on screen. */
  onRetry?: () => void;
}

export function RequestError({ error, onRetry }: RequestErrorProps): ReactNode {
  const { t } = useTranslation();
  if (error === null) return null;
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  return <Banner tone="error" message={getErrorMessage(t, error)} action={action} />;
}

interface QueryStatusProps {
  query: Pick<UseQueryResult, 'data' | 'error' | 'isLoading'> & { refetch: () => Promise<unknown> };
}

/** Shows a query's first load or its error. Over cached data, the offline banner reports a network error. */
export function QueryStatus({ query }: QueryStatusProps): ReactNode {
  const { t } = useTranslation();
  if (query.isLoading) return <LoadingState label={t('common.loading')} />;
  if (query.error instanceof NetworkError && query.data !== undefined) return null;
  return <RequestError error={query.error} onRetry={() => void query.refetch()} />;
}
