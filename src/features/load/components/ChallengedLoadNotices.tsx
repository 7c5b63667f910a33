import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { Notice } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { useChallengedLoads } from '../hooks/useLoadStatus';

/** Resumes each load that waits for 3-D Secure, such as one that the app closed on. */
export function ChallengedLoadNotices() {
  const { t } = useTranslation('load', { keyPrefix: 'challenge.waiting' });
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { data: loads = [] } = useChallengedLoads();

  return loads.map(({ id, amount }) => (
    <Notice
      key={id}
      color="warning"
      title={t('title', { amount: formatMoney(amount, HOME_CURRENCY) })}
      message={t('message')}
      action={{
        label: t('action'),
        isDisabled: isOffline,
        onPress: () => navigation.navigate('LoadStatus', { loadId: id }),
      }}
    />
  ));
}
