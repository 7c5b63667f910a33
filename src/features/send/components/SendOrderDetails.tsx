import { useTranslation } from 'react-i18next';
import { DetailRow, MoneyRow, RowGroup } from '../../../components';
import { formatMobile } from '../../../utils/mobileNumbers';
import type { SendOrder } from '../hooks/useSendAction';
import { BankAccountRows } from './BankAccountRows';

interface SendOrderDetailsProps {
  order: SendOrder;
  needsReview: boolean;
}

export function SendOrderDetails({
  order: { payee, currency, reference },
  needsReview,
}: SendOrderDetailsProps) {
  const { t } = useTranslation(['send', 'common']);
  return (
    <RowGroup>
      {payee.mobile !== null && (
        <DetailRow
          label={t('review.mobile')}
          value={formatMobile(payee.mobile)}
        />
      )}
      {payee.bsb !== null && payee.accountNumber !== null && (
        <BankAccountRows bsb={payee.bsb} accountNumber={payee.accountNumber} />
      )}
      <DetailRow
        label={t('review.from')}
        value={t('review.wallet', { currency })}
      />
      {reference !== '' && (
        <DetailRow label={t('review.reference')} value={reference} />
      )}
      <MoneyRow label={t('common:receipt.fee')} amount="0" />
      <DetailRow
        label={t('review.arrival')}
        value={t(`review.arrivals.${needsReview ? 'afterReview' : payee.kind}`)}
      />
    </RowGroup>
  );
}
