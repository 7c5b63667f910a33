import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { isIssuerReason } from '../declineFixes';
import type { RetryPrediction } from '../hooks/useTransactionDetail';

interface RetryNoticeProps {
  prediction: RetryPrediction;
}

export function RetryNotice({ prediction }: RetryNoticeProps) {
  const { t } = useTranslation('transactionDetail', { keyPrefix: 'retry' });
  if (prediction.status !== 'current') {
    return <Notice message={t(prediction.status)} />;
  }

  const { blocker, debtAUD, shortfallAUD } = prediction;
  if (blocker === null) {
    return <Notice color="success" message={t('approved')} />;
  }
  if (isIssuerReason(blocker)) {
    return null;
  }
  if (debtAUD !== null && shortfallAUD !== null) {
    return (
      <Notice
        color="warning"
        title={t('debt.title', { debt: formatMoney(debtAUD, HOME_CURRENCY) })}
        message={t('debt.message', {
          shortfall: formatMoney(shortfallAUD, HOME_CURRENCY),
        })}
      />
    );
  }
  return <Notice color="warning" message={t(`blockers.${blocker}`)} />;
}
