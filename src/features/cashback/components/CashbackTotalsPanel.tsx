import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, LargeAmount, MoneyText, Surface } from '../../../components';
import { useIsLargeText } from '../../../hooks';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import type { CashbackSummary } from '../hooks/useCashback';

const SUBTOTAL_NAMES = ['thisMonthAUD', 'pendingAUD', 'paidAUD'] as const;

interface CashbackTotalsPanelProps {
  summary: CashbackSummary;
}

export function CashbackTotalsPanel({ summary }: CashbackTotalsPanelProps) {
  const { t } = useTranslation('cashback');
  const { colors, tw } = useTheme();
  const isRow = !useIsLargeText();

  return (
    <Surface style={tw`gap-3 bg-tint-success/10 pt-5`}>
      <View accessible>
        <View style={tw`flex-row items-center justify-center gap-1.5`}>
          <BadgePercent size={18} color={colors.success} />
          <AppText variant="paragraph" color="success" style={tw`shrink`}>
            {t('totals.lifetimeAUD')}
          </AppText>
        </View>
        <LargeAmount amount={summary.lifetimeAUD} currency={HOME_CURRENCY} />
      </View>
      <View
        style={tw.style(
          'gap-2 border-t border-success/20 pt-3.5',
          isRow && 'flex-row'
        )}
      >
        {SUBTOTAL_NAMES.map((name) => (
          <View
            key={name}
            accessible
            style={tw.style('items-center', isRow && 'flex-1')}
          >
            <AppText variant="caption" color="text-muted">
              {t(`totals.${name}`)}
            </AppText>
            <MoneyText amount={summary[name]} currency={HOME_CURRENCY} />
          </View>
        ))}
      </View>
    </Surface>
  );
}
