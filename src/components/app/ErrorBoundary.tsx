import { Component } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { FaultMessage } from './FaultMessage';

type ErrorBoundaryProps = { onError(error: unknown): void; children: ReactNode };

function CrashMessage({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <FaultMessage kind="crash">
      <Button label={t('common.retry')} onPress={onRetry} />
    </FaultMessage>
  );
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    if (this.state.hasError) {
      return <CrashMessage onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
