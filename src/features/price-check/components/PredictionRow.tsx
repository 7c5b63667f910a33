import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import {
  CurrencyFlag,
  IconBadge,
  ListRow,
  TextButton,
} from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { formatList } from '../../../utils/text';
import type { PaymentPrediction } from '../../wallets';

interface PredictionRowProps {
  prediction: PaymentPrediction;
}

export function PredictionRow({ prediction }: PredictionRowProps) {
  const { t } = useTranslation('priceCheck');
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  if (prediction.kind === 'declined') {
    return (
      <ListRow
        title={t('declined.title', {
          amount: formatMoney(prediction.missingAUD, HOME_CURRENCY),
        })}
        titleColor="warning"
        subtitle={t('declined.message')}
        leading={<IconBadge icon={TriangleAlert} color="warning" />}
        trailing={
          <TextButton
            label={t('declined.action')}
            isDisabled={isOffline}
            onPress={() =>
              navigation.navigate('Load', {
                amount: prediction.missingAUD.toFixed(2),
              })
            }
          />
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
