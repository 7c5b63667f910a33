import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { EmptyState, Screen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services';
import { colors, tw } from '../../../theme';

export function OfferWebsiteScreen({
  route,
}: StackScreenProps<'OfferWebsite'>) {
  const { t } = useTranslation(['offers', 'common']);
  const { WebPage } = useServices().views;
  const [isLoading, setIsLoading] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);

  function handleRetry(): void {
    setIsLoading(true);
    setHasFailed(false);
  }

  return (
    <Screen
      title={route.params.partner}
      headerVariant="close"
      // In the header, the spinner does not cover a page that is usable before it has loaded.
      headerAction={
        isLoading &&
        !hasFailed && (
          <ActivityIndicator
            accessible
            aria-label={t('common:loading')}
            color={colors.accent}
            style={tw`size-11`}
          />
        )
      }
      isScrollable={hasFailed}
    >
      {hasFailed ? (
        <EmptyState
          icon={CloudOff}
          color="warning"
          title={t('website.failedTitle')}
          message={t('website.failedMessage')}
          action={{
            label: t('common:actions.retry'),
            variant: 'secondary',
            onPress: handleRetry,
          }}
        />
      ) : (
        <View style={tw`-mx-5 flex-1`}>
          <WebPage
            url={route.params.url}
            onLoad={() => setIsLoading(false)}
            onError={() => setHasFailed(true)}
          />
        </View>
      )}
    </Screen>
  );
}
