import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { Notice } from '../../../components';
import { describePace, listPaceWarnings } from '../paceLabels';
import type { TripDetail } from '../types';

interface PaceNoticeProps {
  trip: TripDetail;
}

/** Says how long the user's money lasts. Renders nothing with no warning and no spending. */
export function PaceNotice({ trip }: PaceNoticeProps) {
  const { t } = useTranslation('tripProgress');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { pace } = trip;
  const warnings = listPaceWarnings(trip);
  if (pace === null) {
    return trip.state === 'active' ? (
      <Notice message={t('today.outdated')} />
    ) : null;
  }
  if (warnings.length > 0) {
    return (
      <Notice
        color="warning"
        title={warnings.join('\n')}
        message={describePace(pace)}
        action={{
          label: t('pace.load'),
          isDisabled: isOffline,
          onPress: () => navigation.navigate('Load'),
        }}
      />
    );
  }
  return Big(pace.dailyAverageAUD).gt(0) ? (
    <Notice
      color="success"
      title={t('pace.lasts')}
      message={describePace(pace)}
    />
  ) : null;
}
