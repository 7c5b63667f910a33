import Big from 'big.js';
import { View } from 'react-native';
import { Chip } from '../../../components';
import { tw } from '../../../theme';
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
  return (
    <View style={tw`-mx-5 flex-row flex-wrap justify-center gap-x-1.5`}>
      {SUGGESTED_AMOUNTS.map((amount) => (
        <Chip
          key={amount}
          label={formatDollars(amount)}
          isSelected={Big(amountText).eq(amount)}
          isDisabled={isDisabled}
          onPress={() => onSelect(amount)}
        />
      ))}
    </View>
  );
}
