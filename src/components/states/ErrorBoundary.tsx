import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { logError } from '../../services';
import type { ErrorReporter } from '../../services';
import { tw } from '../../theme';
import { Button } from '../buttons/Button';
import { BrandHeader } from '../layout/BrandHeader';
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

/** Does not use `Screen`, which needs the query cache that the error has unmounted. */
function CrashScreen({ onRestart }: CrashScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };
  return (
    <View style={[tw`flex-1 bg-background`, safeAreaPadding]}>
      <BrandHeader />
      <ScrollView contentContainerStyle={tw`grow px-5 pb-4`}>
        <StatusMessage
          icon={TriangleAlert}
          color="warning"
          title={t('crash.title')}
          message={t('crash.message')}
        />
        <Button label={t('crash.restart')} onPress={onRestart} />
      </ScrollView>
    </View>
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
