import Big from 'big.js';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../../components';
import { useIsLargeText } from '../../../hooks';
import { useTheme } from '../../../theme';
import { formatDollars } from '../../../utils/money';

const SUGGESTED_AMOUNTS = ['50', '100', '250', '500'];

interface AmountChipsProps {
  amountText: string;
  isDisabled: boolean;
  onSelect: (amount: string) => void;
}

export function AmountChips({
  amountText,
  isDisabled,
  onSelect,
}: AmountChipsProps) {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const chips = SUGGESTED_AMOUNTS.map((amount) => (
    <Chip
      key={amount}
      label={formatDollars(amount)}
      isSelected={Big(amountText).eq(amount)}
      isDisabled={isDisabled}
      onPress={() => onSelect(amount)}
    />
  ));

  return isLargeText ? (
    <ChipRow>{chips}</ChipRow>
  ) : (
    <View style={tw`-mx-5 flex-row flex-wrap justify-center gap-x-1.5`}>
      {chips}
    </View>
  );
}
