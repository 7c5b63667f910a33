import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useServices } from '../../services';
import type { WebPageProps } from '../../services';
import { useTheme } from '../../theme';
import { EmptyState } from '../states/EmptyState';
import { Screen } from './Screen';

interface WebPageScreenProps
  extends PropsWithChildren, Pick<WebPageProps, 'url' | 'onNavigate'> {
  title: string;
  /** Shown with a Retry button if the page fails to load. */
  failure: { title: string; message: string };
}

/** A screen that is filled by another organisation's web page. `children` are its sheets. */
export function WebPageScreen({
  title,
  failure,
  children,
  ...pageProps
}: WebPageScreenProps) {
  const { t } = useTranslation();
  const { colors, tw } = useTheme();
  const { WebPage } = useServices().views;
  const [isLoading, setIsLoading] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);

  function handleRetry(): void {
    setIsLoading(true);
    setHasFailed(false);
  }

  return (
    <>
      <Screen
        title={title}
        headerVariant="close"
        // In the header, the spinner does not cover a page that is usable before it has loaded.
        headerAction={
          isLoading &&
          !hasFailed && (
            <ActivityIndicator
              accessible
              aria-label={t('loading')}
              color={colors.accent}
              style={tw`size-11`}
            />
          )
        }
        isScrollable={hasFailed}
      >
        {hasFailed ? (
          <EmptyState
            {...failure}
            icon={CloudOff}
            color="warning"
            action={{
              label: t('actions.retry'),
              variant: 'secondary',
              onPress: handleRetry,
            }}
          />
        ) : (
          <View style={tw`-mx-5 flex-1`}>
            <WebPage
              {...pageProps}
              onLoad={() => setIsLoading(false)}
              onError={() => setHasFailed(true)}
            />
          </View>
        )}
      </Screen>
      {children}
    </>
  );
}
