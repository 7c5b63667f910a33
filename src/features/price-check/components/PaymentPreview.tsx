import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Footnote, Notice, RowGroup } from '../../../components';
import { useCards } from '../../cards';
import type { CurrencyRate } from '../../rates';
import { predictPayment } from '../../wallets';
import type { Price, Wallet } from '../../wallets';
import { CashbackEstimateRow } from './CashbackEstimateRow';
import { PredictionRow } from './PredictionRow';

interface PaymentPreviewProps {
  price: Price;
  rates: readonly CurrencyRate[];
  wallets: readonly Wallet[];
}

export function PaymentPreview({ price, rates, wallets }: PaymentPreviewProps) {
  const { t } = useTranslation('priceCheck');
  const navigation = useNavigation();
  const cards = (useCards().data ?? []).filter(
    ({ state }) => state === 'active' || state === 'frozen'
  );

  // "Use my other wallets" is set on each card, so one card can pay where the other is declined.
  const usesOtherWallets = cards.some(
    ({ controls }) => controls.usesOtherWallets
  );
  const optedOutCard = cards.find(({ controls }) => !controls.usesOtherWallets);
  const prediction = predictPayment(price, {
    rates,
    wallets,
    usesOtherWallets,
  });
  const needsOtherWallets =
    predictPayment(price, { rates, wallets, usesOtherWallets: true }).kind ===
    'fundingSwaps';

  return (
    <>
      <RowGroup>
        <PredictionRow prediction={prediction} />
        <CashbackEstimateRow priceAUD={price.amountAUD} />
      </RowGroup>
      {needsOtherWallets && optedOutCard && (
        <Notice
          message={t(`otherWalletsOff.${optedOutCard.type}`)}
          action={{
            label: t('otherWalletsOff.action'),
            onPress: () =>
              navigation.navigate('CardControls', { cardId: optedOutCard.id }),
          }}
        />
      )}
      <Footnote text={t('disclaimer', { currency: price.currency })} />
    </>
  );
}
