import { useTranslation } from 'react-i18next';
import { ListRow, MoneyText, RowGroup } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatShortDate } from '../../../utils/dates';
import { usePricing } from '../../account';
import { CardThumbnail } from './CardThumbnail';

interface OrderSummaryProps {
  /** Undefined until it has loaded. */
  expectedOn: string | undefined;
}

export function OrderSummary({ expectedOn }: OrderSummaryProps) {
  const { t } = useTranslation('cards');
  const feeAmount = usePricing().data?.fees.physicalCardAUD;
  return (
    <RowGroup>
      <ListRow
        title={t('order.fee')}
        subtitle={
          expectedOn &&
          t('delivery.expectedBy', { date: formatShortDate(expectedOn) })
        }
        leading={<CardThumbnail type="physical" />}
        trailing={
          feeAmount && <MoneyText amount={feeAmount} currency={HOME_CURRENCY} />
        }
      />
    </RowGroup>
  );
}
