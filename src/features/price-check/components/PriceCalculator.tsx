import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountPanel,
  Notice,
  QueryContent,
  SkeletonRows,
} from '../../../components';
import { normalizeNumber } from '../../../utils/numberText';
import type { AmountFormat } from '../../../utils/numberText';
import { getTypingError, parseDecimalAmount } from '../../../utils/parseAmount';
import { useCards } from '../../cards';
import type { CurrencyRate } from '../../rates';
import { useWallets } from '../../wallets';
import { usePriceCurrency } from '../hooks/usePriceCurrency';
import { convertToAud } from '../paymentPrediction';
import { AudValuePanel } from './AudValuePanel';
import { PaymentPreview } from './PaymentPreview';
import { ReferencePrices } from './ReferencePrices';

const DEFAULT_DECIMAL_PLACES = 2;

interface PriceCalculatorProps {
  rates: readonly CurrencyRate[];
}

/** Prefers the wallet's decimals, because ISO 4217 gives IDR two that no price uses. */
function getPriceFormat(rate: CurrencyRate | undefined): AmountFormat {
  const decimalPlaces =
    rate?.walletDecimalPlaces ?? rate?.decimalPlaces ?? DEFAULT_DECIMAL_PLACES;
  return { decimalPlaces, isPrice: true };
}

export function PriceCalculator({ rates }: PriceCalculatorProps) {
  const { t } = useTranslation('priceCheck');
  const navigation = useNavigation();
  const walletsQuery = useWallets();
  const cardsQuery = useCards();
  const currency = usePriceCurrency();
  const [priceText, setPriceText] = useState('');

  const rate = rates.find((candidate) => candidate.currency === currency);
  const priceFormat = getPriceFormat(rate);
  const parsedPrice =
    rate && parseDecimalAmount(priceText, currency, priceFormat);
  const price = parsedPrice?.amount;
  const skeleton = <SkeletonRows rowCount={2} />;

  function handleCurrencyPress(): void {
    // With three decimals, a typed "1,250" would become 1.25.
    setPriceText(normalizeNumber(priceText, priceFormat));
    navigation.navigate('PriceCurrency');
  }

  return (
    <>
      <AmountPanel
        label={t('price')}
        caption={rate?.name}
        currency={currency}
        numberFormat={priceFormat}
        amountText={priceText}
        error={parsedPrice && getTypingError(parsedPrice)}
        autoFocus
        onAmountTextChange={setPriceText}
        onCurrencyPress={handleCurrencyPress}
      />
      {rate ? (
        <AudValuePanel price={price} rate={rate} />
      ) : (
        <Notice color="warning" message={t('noRate', { currency })} />
      )}
      {rate && price === undefined && <ReferencePrices rate={rate} />}
      {rate && price !== undefined && (
        <QueryContent query={walletsQuery} skeleton={skeleton}>
          {(wallets) => (
            <QueryContent query={cardsQuery} skeleton={skeleton}>
              {(cards) => (
                <PaymentPreview
                  price={{
                    amount: price,
                    currency,
                    amountAUD: convertToAud(price, rate),
                  }}
                  cards={cards}
                  rates={rates}
                  wallets={wallets}
                />
              )}
            </QueryContent>
          )}
        </QueryContent>
      )}
    </>
  );
}
