import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteStoredQueries, useIsOffline } from '../../api';
import { logError, useServices } from '../../services';
import type { ErrorReporter } from '../../services';
import { Button } from '../buttons/Button';
import { StandaloneScreen } from '../layout/StandaloneScreen';
import { StatusMessage } from '../layout/StatusMessage';

interface CrashScreenProps {
  onRestart: () => void;
}

interface ErrorBoundaryProps extends PropsWithChildren {
  errorReporter: ErrorReporter;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

function CrashScreen({ onRestart }: CrashScreenProps) {
  const { t } = useTranslation();
  const { cacheStore, errorReporter } = useServices();
  const isOffline = useIsOffline();

  async function handleRestart(): Promise<void> {
    // A stored response that fails to render would fail again before its refetch. Offline, the
    // stored responses cannot be replaced, so they are kept.
    if (!isOffline) {
      await deleteStoredQueries(cacheStore).catch((error) =>
        logError(errorReporter, 'persistQueries', error)
      );
    }
    onRestart();
  }

  return (
    <StandaloneScreen>
      <StatusMessage
        icon={TriangleAlert}
        color="warning"
        title={t('crash.title')}
        message={t('crash.message')}
      />
      <Button label={t('crash.restart')} onPress={handleRestart} />
    </StandaloneScreen>
  );
}

/** Reports a render error, and replaces `children` until the user restarts the app. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    logError(this.props.errorReporter, 'render', error);
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
