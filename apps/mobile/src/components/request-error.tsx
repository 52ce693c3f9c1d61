import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyState, LoadingState, useAnnouncement } from '@/components/ui';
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
  /** Pass true where the screen has nothing else to show until the query has data. */
  fillsScreen?: boolean;
}

function ErrorState({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const message = getErrorMessage(t, error);
  useAnnouncement(message);

  return (
    <EmptyState
      illustration="error"
      message={message}
      action={{ variant: 'outline', icon: 'refresh', label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Shows a query's first load or its error. Over cached data, the offline banner reports a network error. */
export function QueryStatus({ query, fillsScreen = false }: QueryStatusProps): ReactNode {
  const { t } = useTranslation();
  const { data, error } = query;
  const refetch = (): void => void query.refetch();
  if (query.isLoading) return <LoadingState label={t('common.loading')} />;
  if (error === null || (error instanceof NetworkError && data !== undefined)) return null;
  if (fillsScreen && data === undefined) return <ErrorState error={error} onRetry={refetch} />;
  return <RequestError error={error} onRetry={refetch} />;
}
