import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { AppText, Notice } from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { PayoutReviewNotice } from '../../send';
import { RateAgeCaption } from '../../wallets';
import type { RateQueryState } from '../../wallets';
import { PayoutPanel } from './PayoutPanel';

interface PayoutPreviewProps {
  preview: Schemas['ClosurePreview'];
  query: RateQueryState;
}

export function PayoutPreview({ preview, query }: PayoutPreviewProps) {
  const { t } = useTranslation('accountClosure');
  const { tw } = useTheme();
  const {
    payoutAUD,
    pendingCashbackAUD,
    requiresApproval,
    reviewReason,
    wallets,
  } = preview;
  const hasForeignMoney = wallets.some(
    ({ currency }) => currency !== HOME_CURRENCY
  );
  const payoutLabel = t(
    hasForeignMoney ? 'payout.estimateLabel' : 'payout.label'
  );

  return (
    <>
      <PayoutPanel
        label={Big(payoutAUD).gt(0) ? payoutLabel : t('payout.emptyLabel')}
        amount={payoutAUD}
      >
        {hasForeignMoney && (
          <AppText variant="caption" color="text-muted" style={tw`text-center`}>
            {t('payout.swapNote')}
          </AppText>
        )}
        <RateAgeCaption
          values={wallets}
          query={query}
          style={tw`mt-2 justify-center`}
        />
      </PayoutPanel>
      {reviewReason && <PayoutReviewNotice reason={reviewReason} />}
      {requiresApproval && !reviewReason && (
        <Notice message={t('payout.approval')} />
      )}
      {Big(pendingCashbackAUD).gt(0) && (
        <Notice
          color="success"
          message={t('payout.cashback', {
            amount: formatMoney(pendingCashbackAUD, HOME_CURRENCY),
          })}
        />
      )}
    </>
  );
}
