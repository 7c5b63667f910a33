import { useTranslation } from 'react-i18next';
import {
  AmountPanel,
  Chip,
  ChipRow,
  CurrencyFlag,
  ListRow,
  RowAction,
  RowGroup,
} from '../../../components';
import { useDisclosure } from '../../../hooks';
import { formatRateValue } from '../../../utils/money';
import { WalletPickerSheet } from '../../wallets';
import type { RateTargetInput } from '../hooks/useRateTargetInput';
import { SUGGESTED_PERCENTS, suggestRateText } from '../targetRates';

interface TargetRateFieldsProps {
  input: RateTargetInput;
  isDisabled: boolean;
}

export function TargetRateFields({ input, isDisabled }: TargetRateFieldsProps) {
  const { t } = useTranslation(['rateTargets', 'common']);
  const fromPicker = useDisclosure();
  const toPicker = useDisclosure();
  const {
    pair: { fromCurrency, toCurrency },
    currentRate,
    rateText,
  } = input;
  const errorCode = input.parsedRate?.errorCode;
  const currentRateText = currentRate && formatRateValue(currentRate);

  function renderSuggestion(percent: number, suggestedText: string) {
    return (
      <Chip
        key={percent}
        label={t('form.suggestion', { percent })}
        isSelected={rateText === suggestedText}
        isDisabled={isDisabled}
        onPress={() => input.updateState({ typedRateText: suggestedText })}
      />
    );
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('form.from', { fromCurrency })}
          leading={<CurrencyFlag currency={fromCurrency} />}
          trailing={<RowAction label={t('common:actions.change')} />}
          isDisabled={isDisabled}
          onPress={fromPicker.open}
        />
      </RowGroup>
      <AmountPanel
        label={t('form.rate', { fromCurrency })}
        caption={currentRateText && t('currentRate', { rate: currentRateText })}
        currency={toCurrency}
        numberFormat={{ referenceRate: currentRate ?? null }}
        amountText={rateText}
        amountColor="success"
        error={
          errorCode &&
          t(`form.rateErrors.${errorCode}`, { rate: currentRateText ?? '' })
        }
        isDisabled={isDisabled}
        onAmountTextChange={(typedRateText) =>
          input.updateState({ typedRateText })
        }
        onCurrencyPress={toPicker.open}
      />
      {currentRate !== undefined && (
        <ChipRow>
          {SUGGESTED_PERCENTS.map((percent) =>
            renderSuggestion(percent, suggestRateText(currentRate, percent))
          )}
        </ChipRow>
      )}
      <WalletPickerSheet
        isVisible={fromPicker.isOpen}
        onSelect={(currency) => input.selectCurrency('fromCurrency', currency)}
        onClose={fromPicker.close}
      />
      <WalletPickerSheet
        isVisible={toPicker.isOpen}
        onSelect={(currency) => input.selectCurrency('toCurrency', currency)}
        onClose={toPicker.close}
      />
    </>
  );
}
