import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatShortDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { formatList } from '../../../utils/text';
import type { Purchase, TransactionDetail } from '../types';

interface PurchaseNoticeProps {
  transaction: TransactionDetail;
}

interface HoldNoticeProps extends PurchaseNoticeProps {
  purchase: Purchase;
  releaseAt: string;
}

function HoldNotice({ transaction, purchase, releaseAt }: HoldNoticeProps) {
  const { t } = useTranslation('transactionDetail', { keyPrefix: 'hold' });
  const navigation = useNavigation();
  const { currency, localCurrency } = transaction;
  const { capturedAmount, fallbackHeldAmountAUD, heldAmount } = purchase;
  const amountTexts = [
    { amount: heldAmount, currency },
    { amount: fallbackHeldAmountAUD, currency: HOME_CURRENCY },
  ]
    .filter((part) => Big(part.amount).gt(0))
    .map((part) => formatMoney(part.amount, part.currency));
  const sentences = [
    Big(fallbackHeldAmountAUD).gt(0) && t('fallback', { currency }),
    Big(capturedAmount).gt(0)
      ? t('captured', {
          amount: formatMoney(capturedAmount, localCurrency ?? currency),
        })
      : t('notCaptured'),
    t('releaseDate', { date: formatShortDate(releaseAt) }),
  ];
  const releaseAction = {
    label: t('requestRelease'),
    onPress: () => navigation.navigate('ReleaseHold', { transaction }),
  };

  return (
    <Notice
      title={t('title', {
        count: amountTexts.length,
        amounts: formatList(amountTexts),
      })}
      message={sentences.filter(Boolean).join(' ')}
      action={purchase.canDispute ? releaseAction : undefined}
    />
  );
}

/** Explains a hold, a reversal, or the AUD row of a purchase that a foreign wallet paid in part. */
export function PurchaseNotice({ transaction }: PurchaseNoticeProps) {
  const { t } = useTranslation('transactionDetail');
  const { currency, isChargeReversed, localCurrency, purchase, state } =
    transaction;

  if (purchase === null) {
    const name = state === 'reversed' ? 'fallbackReturned' : 'fallback';
    return (
      <Notice
        title={t(`${name}.title`)}
        message={t(`${name}.message`, { currency: localCurrency ?? currency })}
      />
    );
  }
  if (purchase.holdReleaseAt !== null) {
    return (
      <HoldNotice
        transaction={transaction}
        purchase={purchase}
        releaseAt={purchase.holdReleaseAt}
      />
    );
  }
  if (state === 'reversed') {
    const name = isChargeReversed ? 'chargeReversed' : 'holdReleased';
    return <Notice title={t(`${name}.title`)} message={t(`${name}.message`)} />;
  }
  if (isChargeReversed) {
    return (
      <Notice
        title={t('partlyReversed.title')}
        message={t('partlyReversed.message')}
      />
    );
  }
  return null;
}
