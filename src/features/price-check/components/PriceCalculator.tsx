import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountPanel,
  Notice,
  QueryContent,
  SkeletonRows,
} from '../../../components';
import { getTypingError, parseDecimalAmount } from '../../../utils/parseAmount';
import type { ParsedAmount } from '../../../utils/parseAmount';
import { useCards } from '../../cards';
import type { CurrencyRate } from '../../rates';
import { useWallets } from '../../wallets';
import { usePriceCurrency } from '../hooks/usePriceCurrency';
import { convertToAud } from '../paymentPrediction';
import { AudValuePanel } from './AudValuePanel';
import { PaymentPreview } from './PaymentPreview';
import { ReferencePrices } from './ReferencePrices';

interface PriceCalculatorProps {
  rates: readonly CurrencyRate[];
}

/** Prefers the wallet's decimals: ISO 4217 gives IDR two, which would make "45.000" ambiguous. */
function parsePrice(text: string, rate: CurrencyRate): ParsedAmount {
  return parseDecimalAmount(
    text,
    rate.currency,
    rate.walletDecimalPlaces ?? rate.decimalPlaces
  );
}

export function PriceCalculator({ rates }: PriceCalculatorProps) {
  const { t } = useTranslation('priceCheck');
  const navigation = useNavigation();
  const walletsQuery = useWallets();
  const cardsQuery = useCards();
  const currency = usePriceCurrency();
  const [priceText, setPriceText] = useState('');

  const rate = rates.find((candidate) => candidate.currency === currency);
  const parsedPrice = rate && parsePrice(priceText, rate);
  const price = parsedPrice?.amount;
  const skeleton = <SkeletonRows rowCount={2} />;

  return (
    <>
      <AmountPanel
        label={t('price')}
        caption={rate?.name}
        currency={currency}
        amountText={priceText}
        error={parsedPrice && getTypingError(parsedPrice)}
        autoFocus
        onAmountTextChange={setPriceText}
        onCurrencyPress={() => navigation.navigate('PriceCurrency')}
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
