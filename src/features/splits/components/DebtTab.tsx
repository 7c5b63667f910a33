import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api';
import {
  AppText,
  MoneyText,
  SelectableTile,
  useFittedFontSize,
} from '../../../components';
import { colors, tw } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import type { DebtDirection } from '../types';

const ICONS = { owedByMe: ArrowUpRight, owedToMe: ArrowDownLeft };
const ZERO_TOTAL = { amount: '0', currency: HOME_CURRENCY };
const MAX_AMOUNT_FONT_SIZE = 24;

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
  const [firstTotal = ZERO_TOTAL, ...otherTotals] = totals;
  const { fontSize, onLayout } = useFittedFontSize(
    formatMoney(firstTotal.amount, firstTotal.currency).length,
    MAX_AMOUNT_FONT_SIZE
  );
  const Icon = ICONS[direction];
  const labelColor = isSelected ? 'accent' : 'text-muted';

  return (
    <SelectableTile role="tab" isSelected={isSelected} onPress={onPress}>
      <View onLayout={onLayout} style={tw`flex-row items-center gap-1`}>
        <Icon size={16} color={colors[labelColor]} />
        <AppText variant="label" color={labelColor} style={tw`shrink`}>
          {t(`directions.${direction}`)}
        </AppText>
      </View>
      <MoneyText
        {...firstTotal}
        variant="title"
        color={totals.length > 0 ? 'text' : 'text-muted'}
        style={{ fontSize }}
      />
      {otherTotals.length > 0 && (
        <AppText variant="caption" color="text-muted" numberOfLines={2}>
          {otherTotals
            .map(
              ({ amount, currency }) =>
                `+\u00a0${formatMoney(amount, currency)}`
            )
            .join(' ')}
        </AppText>
      )}
    </SelectableTile>
  );
}
