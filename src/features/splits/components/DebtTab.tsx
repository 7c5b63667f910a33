import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api';
import { AppText, MoneyText, SelectableTile } from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import type { DebtDirection } from '../types';

const ICONS = { owedByMe: ArrowUpRight, owedToMe: ArrowDownLeft };
const ZERO_TOTAL = { amount: '0', currency: HOME_CURRENCY };

interface DebtTabProps {
  direction: DebtDirection;
  /** One total per currency. */
  totals: Schemas['OutstandingTotal'][];
  isSelected: boolean;
  onPress: () => void;
}

export function DebtTab({
  direction,
  totals,
  isSelected,
  onPress,
}: DebtTabProps) {
  const { t } = useTranslation('splits');
  const { colors, tw } = useTheme();
  const hasDebts = totals.length > 0;
  const Icon = ICONS[direction];
  const labelColor = isSelected ? 'accent' : 'text-muted';

  return (
    <SelectableTile role="tab" isSelected={isSelected} onPress={onPress}>
      <View style={tw`flex-row items-center gap-1`}>
        <Icon size={16} color={colors[labelColor]} />
        <AppText variant="label" color={labelColor} style={tw`shrink`}>
          {t(`directions.${direction}`)}
        </AppText>
      </View>
      {(hasDebts ? totals : [ZERO_TOTAL]).map((total) => (
        <MoneyText
          key={total.currency}
          {...total}
          variant="section"
          color={hasDebts ? 'text' : 'text-muted'}
        />
      ))}
    </SelectableTile>
  );
}
