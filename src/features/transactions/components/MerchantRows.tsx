import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components';
import { getCountryName } from '../../../utils/countries';
import { getCategoryName } from '../categories';
import type { Transaction } from '../types';

interface MerchantRowsProps {
  transaction: Transaction;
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

export function MerchantRows({
  transaction,
  isOnline = false,
}: MerchantRowsProps) {
  const { t } = useTranslation(['transactionDetail', 'transactions']);
  const { isCash, merchantCategory } = transaction;
  const location = formatLocation(transaction);

  return (
    <>
      <DetailRow
        label={t('rows.category')}
        value={
          isCash
            ? t('transactions:cashWithdrawal')
            : getCategoryName(merchantCategory ?? 'other')
        }
      />
      <DetailRow
        label={t('rows.location')}
        value={isOnline ? t('onlineLocation', { location }) : location}
      />
    </>
  );
}
