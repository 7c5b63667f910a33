import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components';
import { getCountryName } from '../../../utils/countries';
import type { Transaction } from '../types';

interface MerchantRowProps {
  transaction: Transaction;
}

interface LocationRowProps extends MerchantRowProps {
  isOnline?: boolean;
}

function formatLocation({
  merchantCity,
  merchantCountry,
}: Transaction): string {
  return [merchantCity, merchantCountry && getCountryName(merchantCountry)]
    .filter(Boolean)
    .join(', ');
}

export function LocationRow({
  transaction,
  isOnline = false,
}: LocationRowProps) {
  const { t } = useTranslation('transactionDetail');
  const location = formatLocation(transaction);
  return (
    <DetailRow
      label={t('rows.location')}
      value={isOnline ? t('onlineLocation', { location }) : location}
    />
  );
}

/** The merchant's name as the card network sent it. */
export function DescriptorRow({ transaction }: MerchantRowProps) {
  const { t } = useTranslation('transactionDetail');
  const { merchantName } = transaction;
  return merchantName === null ? null : (
    <DetailRow label={t('rows.descriptor')} value={merchantName} />
  );
}
