import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { DetailRow, Footnote, MoneyRow, RowGroup } from '../../../components';
import type { Dispute } from '../types';

interface DisputeRowsProps {
  dispute: Dispute;
}

export function DisputeRows({ dispute }: DisputeRowsProps) {
  const { t } = useTranslation('disputes');
  const isOpen = dispute.state === 'open';
  const amountNames = isOpen
    ? (['chargedAmount', 'heldAmount', 'creditedAmount'] as const)
    : (['creditedAmount'] as const);

  return (
    <>
      <RowGroup>
        <DetailRow label={t('rows.number')} value={String(dispute.number)} />
        <DetailRow
          label={t('rows.reason')}
          value={t(`reasons.${dispute.reason}`)}
        />
        {amountNames
          .filter((amountName) => Big(dispute[amountName]).gt(0))
          .map((amountName) => (
            <MoneyRow
              key={amountName}
              label={t(`rows.${amountName}`)}
              amount={dispute[amountName]}
              currency={dispute.localCurrency}
            />
          ))}
      </RowGroup>
      {isOpen && <Footnote text={t('laterChanges')} />}
    </>
  );
}
