import Big from 'big.js';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { IconBadge, Notice, RowGroup, SwitchRow } from '../../../components';
import { formatMoney, roundDownToMinorUnit } from '../../../utils/money';
import { getTypingError } from '../../../utils/parseAmount';
import { WalletAmountPanel } from '../../wallets';
import type { RateTargetInput } from '../hooks/useRateTargetInput';

interface AutomaticSwapFieldsProps {
  input: RateTargetInput;
  isDisabled: boolean;
}

export function AutomaticSwapFields({
  input,
  isDisabled,
}: AutomaticSwapFieldsProps) {
  const { t } = useTranslation('rateTargets');
  const {
    pair: { fromCurrency, toCurrency },
    request,
    swapsAutomatically,
  } = input;

  function describeOutcome(): string {
    if (!request?.sellAmount) {
      return t(swapsAutomatically ? 'form.swapsOnce' : 'form.onlyNotifies');
    }
    const buyAmount = roundDownToMinorUnit(
      Big(request.sellAmount).times(request.targetRate),
      toCurrency
    );
    return t('form.minBuyAmount', {
      amount: formatMoney(buyAmount, toCurrency),
    });
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('form.swapAutomatically')}
          subtitle={describeOutcome()}
          leading={<IconBadge icon={ArrowLeftRight} />}
          isOn={swapsAutomatically}
          isDisabled={isDisabled}
          onChange={(isOn) => input.updateState({ swapsAutomatically: isOn })}
        />
      </RowGroup>
      {swapsAutomatically && (
        <>
          <WalletAmountPanel
            label={t('form.amount')}
            currency={fromCurrency}
            amountText={input.amountText}
            error={getTypingError(input.parsedAmount)}
            isDisabled={isDisabled}
            autoFocus
            onAmountTextChange={(amountText) =>
              input.updateState({ amountText })
            }
            onCurrencyChange={(currency) =>
              input.selectCurrency('fromCurrency', currency)
            }
          />
          <Notice
            title={t('form.notReserved.title')}
            message={t('form.notReserved.message', { fromCurrency })}
          />
        </>
      )}
    </>
  );
}
