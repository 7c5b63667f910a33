import { useTranslation } from 'react-i18next';
import { AppText, LargeAmount, Surface } from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney, formatRate } from '../../../utils/money';
import type { CurrencyRate } from '../../rates';
import { convertToAud } from '../paymentPrediction';
import { RateAgePill } from './RateAgePill';

interface AudValuePanelProps {
  price: string | undefined;
  rate: CurrencyRate;
}

export function AudValuePanel({ price, rate }: AudValuePanelProps) {
  const { t } = useTranslation('priceCheck');
  const { tw } = useTheme();
  return (
    <Surface style={tw`items-center`}>
      <AppText variant="paragraph" color="text-muted" style={tw`text-center`}>
        {price === undefined
          ? t('enterPrice')
          : t('audValue', { price: formatMoney(price, rate.currency) })}
      </AppText>
      <LargeAmount
        amount={convertToAud(price ?? '0', rate)}
        currency={HOME_CURRENCY}
        suffix={HOME_CURRENCY}
        color={price === undefined ? 'text-muted' : 'text'}
      />
      <AppText
        variant="caption"
        color="text-muted"
        style={tw`mb-2.5 text-center`}
      >
        {formatRate(rate.unitsPerAUD, HOME_CURRENCY, rate.currency)}
      </AppText>
      <RateAgePill rate={rate} />
    </Surface>
  );
}
