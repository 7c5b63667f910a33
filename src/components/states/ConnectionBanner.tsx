import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../api';
import { addOpacity, useTheme } from '../../theme';
import { formatRecentTime } from '../../utils/dates';
import { AppText } from '../AppText';
import { TextButton } from '../buttons/TextButton';

export interface RefreshableQuery extends Pick<
  UseQueryResult,
  'dataUpdatedAt' | 'isFetching'
> {
  isRefetchError: boolean;
  refetch: () => unknown;
}

interface ConnectionBannerProps {
  query?: RefreshableQuery;
}

/** Says that the screen shows cached data, because the app is offline or a refresh failed. */
export function ConnectionBanner({ query }: ConnectionBannerProps) {
  const { t } = useTranslation();
  const { colors, tints, tw } = useTheme();
  const isOffline = useIsOffline();
  if (!isOffline && !query?.isRefetchError) {
    return null;
  }

  return (
    <View
      aria-live="polite"
      style={[
        tw`mx-5 mb-3 min-h-10 flex-row items-center gap-2.5 rounded-control px-3.5`,
        { backgroundColor: addOpacity(tints.warning) },
      ]}
    >
      <WifiOff size={18} color={colors.warning} />
      <AppText variant="caption" color="warning" style={tw`flex-1 py-2`}>
        <AppText variant="badge" color="warning">
          {t(
            isOffline ? 'connection.offline' : 'connection.refreshFailed'
          )}{' '}
        </AppText>
        {query?.dataUpdatedAt
          ? t('connection.lastUpdated', {
              time: formatRecentTime(new Date(query.dataUpdatedAt)),
            })
          : null}
      </AppText>
      {query && !isOffline && (
        <TextButton
          label={t('actions.retry')}
          color="warning"
          isDisabled={query.isFetching}
          onPress={query.refetch}
        />
      )}
    </View>
  );
}
