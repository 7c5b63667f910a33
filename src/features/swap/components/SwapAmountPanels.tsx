import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api';
import { Touchable } from '../../../components';
import { useTheme } from '../../../theme';
import { formatAmount } from '../../../utils/money';
import { WalletAmountPanel } from '../../wallets';
import type { SwapInput, SwapSide } from '../hooks/useSwapInput';

interface SwapAmountPanelsProps {
  input: SwapInput;
  quote: Schemas['Quote'] | undefined;
  isAboveBalance: boolean;
  isDisabled: boolean;
}

export function SwapAmountPanels({
  input,
  quote,
  isAboveBalance,
  isDisabled,
}: SwapAmountPanelsProps) {
  const { t } = useTranslation('swap');
  const { colors, tw } = useTheme();

  function renderPanel(side: SwapSide, balanceError?: string) {
    const currency = input.currencies[side];
    const isTypedSide = side === input.typedSide;
    const quotedAmount = quote?.[`${side}Amount`];
    return (
      <WalletAmountPanel
        label={t(side)}
        currency={currency}
        amountText={isTypedSide ? input.typedText : (quotedAmount ?? '')}
        formattedText={quotedAmount && formatAmount(quotedAmount, currency)}
        amountColor={side === 'buy' ? 'success' : 'text'}
        error={(isTypedSide ? input.typingError : undefined) ?? balanceError}
        isDisabled={isDisabled}
        onAmountTextChange={(text) => input.typeAmount(side, text)}
        onCurrencyChange={(newCurrency) =>
          input.selectCurrency(side, newCurrency)
        }
      />
    );
  }

  return (
    <View>
      {renderPanel(
        'sell',
        isAboveBalance
          ? t('aboveBalance', { currency: input.currencies.sell })
          : undefined
      )}
      <Touchable
        aria-label={t('reverse')}
        isDisabled={isDisabled}
        onPress={input.reverseSides}
        style={tw`z-10 -my-[19px] size-11 items-center justify-center self-center rounded-full border-4 border-background bg-accent-tint`}
      >
        <ArrowDownUp size={18} color={colors.accent} />
      </Touchable>
      {renderPanel('buy')}
    </View>
  );
}
