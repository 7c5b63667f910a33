import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { Notice } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { isOverdrawn } from '../walletSelectors';
import type { Wallet } from '../walletSelectors';

interface NegativeBalanceNoticeProps {
  wallet: Wallet | undefined;
}

/** Renders nothing unless `wallet` is below zero, which only the AUD wallet can be. */
export function NegativeBalanceNotice({ wallet }: NegativeBalanceNoticeProps) {
  const { t } = useTranslation('walletDetail');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  if (wallet === undefined || !isOverdrawn(wallet)) {
    return null;
  }

  const shortfall = Big(wallet.balance).abs();
  return (
    <Notice
      color="danger"
      title={t('negativeBalance.title', {
        amount: formatMoney(shortfall, wallet.currency),
      })}
      message={t('negativeBalance.message')}
      action={{
        label: t('negativeBalance.action'),
        isDisabled: isOffline,
        onPress: () =>
          navigation.navigate('Load', { amount: shortfall.toFixed(2) }),
      }}
    />
  );
}
