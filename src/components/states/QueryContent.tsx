import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError, hasErrorCode } from '../../api';
import { useTheme } from '../../theme';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './SkeletonRows';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  /** The shape of the content. Defaults to list rows. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the query's data, cached or fresh; else its error with Retry; else a skeleton. */
export function QueryContent<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryContentProps<Data>) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('errors.notFoundTitle')}
        message={t('errors.notFoundMessage')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={CloudOff}
        color="warning"
        title={t('errors.readFailedTitle')}
        message={describeError(query.error)}
        action={{
          label: t('actions.retry'),
          variant: 'secondary',
          onPress: query.refetch,
        }}
      />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={tw`gap-3`}
    >
      {skeleton}
    </View>
  );
}
