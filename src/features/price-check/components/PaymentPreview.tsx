import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { Footnote, Notice, RowGroup } from '../../../components';
import { SuspensionNotice, useCurrentUser } from '../../account';
import type { Card } from '../../cards';
import type { CurrencyRate } from '../../rates';
import type { Wallet } from '../../wallets';
import { predictCardPayment } from '../cardPrediction';
import type { Price } from '../paymentPrediction';
import { CardCheckRow } from './CardCheckRow';
import { CashbackEstimateRow } from './CashbackEstimateRow';
import { PredictionRow } from './PredictionRow';
import { WarningRow } from './WarningRow';

interface PaymentPreviewProps {
  price: Price;
  cards: readonly Card[];
  rates: readonly CurrencyRate[];
  wallets: readonly Wallet[];
}

export function PaymentPreview({
  price,
  cards,
  ...funds
}: PaymentPreviewProps) {
  const { t } = useTranslation('priceCheck');
  const navigation = useNavigation();
  const { isSuspended } = useCurrentUser();
  if (isSuspended) {
    return <SuspensionNotice />;
  }
  const { cardChecks, optedOutCard, payment } = predictCardPayment(
    price,
    cards,
    funds
  );

  return (
    <>
      <RowGroup>
        {payment && <PredictionRow prediction={payment} />}
        {cardChecks.map((cardCheck) => (
          <CardCheckRow key={cardCheck.card.id} {...cardCheck} />
        ))}
        {cardChecks.length === 0 && (
          <WarningRow
            icon={CreditCard}
            title={t('noCard.title')}
            subtitle={t('noCard.message')}
            actionLabel={t('noCard.action')}
            onActionPress={() =>
              navigation.navigate('Tabs', { screen: 'Card' }, { pop: true })
            }
          />
        )}
        <CashbackEstimateRow priceAUD={price.amountAUD} />
      </RowGroup>
      {optedOutCard && (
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
