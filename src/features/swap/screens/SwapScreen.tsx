import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { MoneyActionButton } from '../../money-actions';
import { RateChartPanel } from '../../rates';
import { findWallet, useWallets } from '../../wallets';
import { QuoteSummary } from '../components/QuoteSummary';
import { RefreshRateButton } from '../components/RefreshRateButton';
import { ShortfallButton } from '../components/ShortfallButton';
import { SwapAmountPanels } from '../components/SwapAmountPanels';
import { useQuote } from '../hooks/useQuote';
import { useSwapAction } from '../hooks/useSwapAction';
import { useSwapInput } from '../hooks/useSwapInput';

export function SwapScreen({ navigation, route }: StackScreenProps<'Swap'>) {
  const { t } = useTranslation(['swap', 'common']);
  const walletsQuery = useWallets();
  // Replacing the screen means that Back from the receipt cannot submit it again.
  const swapAction = useSwapAction((swap) =>
    navigation.replace('SwapReceipt', { swap })
  );
  const input = useSwapInput(route.params, swapAction.clearError);
  const quoteState = useQuote(input.quoteRequest, swapAction);

  const { quote } = quoteState;
  const wallet = findWallet(walletsQuery.data, input.currencies.sell);
  const isAboveBalance =
    !swapAction.isLocked &&
    quote !== undefined &&
    wallet !== undefined &&
    Big(quote.sellAmount).gt(wallet.balance);

  return (
    <Screen
      title={t('title')}
      headerVariant="close"
      query={walletsQuery}
      footer={
        <>
          {isAboveBalance && (
            <ShortfallButton
              wallet={wallet}
              sellAmount={quote.sellAmount}
              onSellAll={() => input.typeAmount('sell', wallet.balance)}
            />
          )}
          {!isAboveBalance && !swapAction.isLocked && (
            <RefreshRateButton quoteState={quoteState} />
          )}
          <MoneyActionButton
            action={swapAction}
            label={t('common:actions.confirm')}
            isDisabled={
              quote === undefined || quoteState.isExpired || isAboveBalance
            }
            onPress={() => quote && swapAction.submit(quote)}
          />
        </>
      }
    >
      <SwapAmountPanels
        input={input}
        quote={quote}
        isAboveBalance={isAboveBalance}
        isDisabled={swapAction.isLocked}
      />
      <QuoteSummary quoteState={quoteState} />
      <RateChartPanel
        fromCurrency={input.currencies.sell}
        toCurrency={input.currencies.buy}
        isDisabled={swapAction.isLocked}
      />
    </Screen>
  );
}
