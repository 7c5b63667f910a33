import { useTranslation } from 'react-i18next';
import {
  CurrencyFlag,
  DetailRow,
  ListRow,
  MoneyText,
  RowAction,
  RowGroup,
} from '../../../components';
import { useDisclosure } from '../../../hooks';
import { useTheme } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { PairRateAgeCaption } from '../../rates';
import { QuoteSummary } from '../../swap';
import { WalletPickerSheet } from '../../wallets';
import type { PaymentFunding } from '../hooks/usePaymentFunding';

interface PaymentFundingRowsProps {
  funding: PaymentFunding;
  isDisabled: boolean;
}

/** The wallets that pay, with the quote of any swap. */
export function PaymentFundingRows({
  funding,
  isDisabled,
}: PaymentFundingRowsProps) {
  const { t } = useTranslation(['send', 'wallets', 'common']);
  const { tw } = useTheme();
  const picker = useDisclosure();
  const { currency, partialAmount, sourceCurrency, sourceBalance } = funding;
  const { quote } = funding.quoteState;
  const isInsufficient = funding.sourceShortfall !== undefined;

  return (
    <>
      <RowGroup>
        {partialAmount !== undefined && (
          <ListRow
            title={t('funding.wallet', { currency })}
            subtitle={t('funding.wholeBalance')}
            leading={<CurrencyFlag currency={currency} />}
            trailing={<MoneyText amount={partialAmount} currency={currency} />}
          />
        )}
        <ListRow
          title={t('funding.wallet', { currency: sourceCurrency })}
          subtitle={
            sourceBalance &&
            t(
              isInsufficient
                ? 'funding.insufficientBalance'
                : 'wallets:balance',
              {
                amount: formatMoney(sourceBalance, sourceCurrency),
              }
            )
          }
          subtitleColor={isInsufficient ? 'danger' : undefined}
          leading={<CurrencyFlag currency={sourceCurrency} />}
          trailing={<RowAction label={t('common:actions.change')} />}
          isDisabled={isDisabled}
          onPress={picker.open}
        />
        {quote && (
          <DetailRow
            label={t('funding.swap')}
            value={t('funding.swapAmounts', {
              sellAmount: formatMoney(quote.sellAmount, sourceCurrency),
              buyAmount: formatMoney(quote.buyAmount, currency),
            })}
          />
        )}
      </RowGroup>
      {funding.needsQuote && <QuoteSummary quoteState={funding.quoteState} />}
      {quote && <PairRateAgeCaption pair={quote} style={tw`px-4`} />}
      <WalletPickerSheet
        isVisible={picker.isOpen}
        onSelect={funding.selectSourceCurrency}
        onClose={picker.close}
      />
    </>
  );
}
