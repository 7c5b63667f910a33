import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { MoneyRow, RowGroup, Section } from '../../../components';
import { formatMoney } from '../../../utils/money';
import type { CurrencyRate } from '../../rates';
import { convertToAud } from '../paymentPrediction';

const MULTIPLIERS = [1, 5, 10, 20, 50, 100, 500];

interface ReferencePricesProps {
  rate: CurrencyRate;
}

/** Round local prices in AUD, starting from the power of ten that is worth about a dollar. */
export function ReferencePrices({ rate }: ReferencePricesProps) {
  const { t } = useTranslation('priceCheck');
  const basePrice = Big(10).pow(Math.max(0, Big(rate.unitsPerAUD).e));
  const prices = MULTIPLIERS.map((multiplier) =>
    basePrice.times(multiplier).toFixed()
  );
  return (
    <Section title={t('referenceTitle')}>
      <RowGroup>
        {prices.map((price) => (
          <MoneyRow
            key={price}
            label={formatMoney(price, rate.currency)}
            amount={convertToAud(price, rate)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
