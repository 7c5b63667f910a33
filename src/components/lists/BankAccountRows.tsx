import { useTranslation } from 'react-i18next';
import { formatBsb } from '../../utils/bankAccounts';
import { DetailRow } from './DetailRow';

interface BankAccountRowsProps {
  bsb: string;
  accountNumber: string;
}

export function BankAccountRows({ bsb, accountNumber }: BankAccountRowsProps) {
  const { t } = useTranslation('payees');
  return (
    <>
      <DetailRow label={t('fields.bsb')} value={formatBsb(bsb)} />
      <DetailRow label={t('fields.accountNumber')} value={accountNumber} />
    </>
  );
}
