import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components/ui';
import type { Dependencies } from '@/dependencies';

interface ErrorBoundaryProps {
  dependencies: Pick<Dependencies, 'crashReporter' | 'hideSplashScreen'>;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** The services run outside React, so a trip goes on while this is shown, and remounting returns to it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.dependencies.crashReporter.reportError(error);
    this.props.dependencies.hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onReset={() => this.setState({ hasError: false })} />;
  }
}

function ErrorFallback({ onReset }: { onReset: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        illustration="error"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
        action={{ label: t('errors.crash.action'), onPress: onReset }}
      />
    </Screen>
  );
}
