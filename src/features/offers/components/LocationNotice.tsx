import { useTranslation } from 'react-i18next';
import { Notice, PermissionNotice } from '../../../components';
import type { CoarseLocation } from '../hooks/useCoarseLocation';

interface LocationNoticeProps {
  location: CoarseLocation;
}

export function LocationNotice({ location }: LocationNoticeProps) {
  const { t } = useTranslation(['offers', 'common']);
  if (location.isLocating) {
    return <Notice message={t('location.locating')} />;
  }
  if (location.isDenied) {
    return (
      <PermissionNotice
        title={t('location.deniedTitle')}
        message={t('location.alternative')}
      />
    );
  }
  if (location.isUnavailable) {
    return (
      <Notice
        color="warning"
        title={t('location.unavailableTitle')}
        message={t('location.alternative')}
        action={{
          label: t('common:actions.retry'),
          onPress: location.requestPosition,
        }}
      />
    );
  }
  return null;
}
