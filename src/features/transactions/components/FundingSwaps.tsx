import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { CurrencyFlag, ListRow, RowGroup, Section } from '../../../components';
import { formatMoney, formatRate } from '../../../utils/money';
import { usePushTransactionDetail } from '../hooks/usePushTransactionDetail';

interface FundingSwapsProps {
  swaps: Schemas['FundingSwap'][];
}

/** The swaps that the card control "Use my other wallets" made to cover a purchase. */
export function FundingSwaps({ swaps }: FundingSwapsProps) {
  const { t } = useTranslation('transactionDetail');
  const pushTransactionDetail = usePushTransactionDetail();
  if (swaps.length === 0) {
    return null;
  }

  return (
    <Section title={t('fundingSwaps.title')}>
      <RowGroup>
        {swaps.map((swap) => (
          <ListRow
            key={swap.transactionId}
            title={t('fundingSwaps.swap', {
              sellAmount: formatMoney(swap.sellAmount, swap.fromCurrency),
              buyAmount: formatMoney(swap.buyAmount, swap.toCurrency),
            })}
            subtitle={formatRate(swap.rate, swap.fromCurrency, swap.toCurrency)}
            leading={<CurrencyFlag currency={swap.fromCurrency} />}
            onPress={() => pushTransactionDetail(swap.transactionId)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
