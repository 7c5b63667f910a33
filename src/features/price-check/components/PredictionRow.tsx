import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { CurrencyFlag, ListRow } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { formatList } from '../../../utils/text';
import type { PaymentPrediction } from '../paymentPrediction';
import { WarningRow } from './WarningRow';

interface PredictionRowProps {
  prediction: PaymentPrediction;
}

export function PredictionRow({ prediction }: PredictionRowProps) {
  const { t } = useTranslation('priceCheck');
  const navigation = useNavigation();

  if (prediction.kind === 'declined') {
    const { debtAUD, missingAUD } = prediction;
    return (
      <WarningRow
        icon={TriangleAlert}
        title={t('declined.title', {
          amount: formatMoney(missingAUD, HOME_CURRENCY),
        })}
        subtitle={t(debtAUD.gt(0) ? 'declined.debt' : 'declined.message', {
          amount: formatMoney(debtAUD, HOME_CURRENCY),
        })}
        actionLabel={t('declined.action')}
        onActionPress={() =>
          navigation.navigate('Load', { amount: missingAUD.toFixed(2) })
        }
      />
    );
  }

  const { currency } = prediction;
  return (
    <ListRow
      title={t('payingWallet', { currency })}
      subtitle={
        prediction.kind === 'wallet'
          ? t('remainingBalance', {
              amount: formatMoney(prediction.remainingBalance, currency),
            })
          : t('fundingSwaps', {
              amount: formatMoney(prediction.shortfall, currency),
              currencies: formatList(prediction.soldCurrencies),
            })
      }
      leading={<CurrencyFlag currency={currency} />}
    />
  );
}
