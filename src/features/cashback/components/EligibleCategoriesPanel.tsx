import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconBadge, Surface } from '../../../components';
import { useTheme } from '../../../theme';
import { CATEGORY_BADGES, getCategoryName } from '../../transactions';
import { formatCashbackRate } from '../formatCashbackRate';
import type { CashbackSummary } from '../hooks/useCashback';

interface EligibleCategoriesPanelProps {
  summary: CashbackSummary;
}

export function EligibleCategoriesPanel({
  summary: { rate, pendingDays, eligibleCategories },
}: EligibleCategoriesPanelProps) {
  const { t } = useTranslation('cashback');
  const { tw } = useTheme();
  return (
    <Surface style={tw`gap-3`}>
      <View>
        <AppText role="heading">
          {t('rules.title', { rate: formatCashbackRate(rate) })}
        </AppText>
        <AppText variant="caption" color="text-muted">
          {t('rules.payout', { pendingDays })}
        </AppText>
      </View>
      <View style={tw`flex-row flex-wrap gap-y-2.5`}>
        {eligibleCategories.map((category) => (
          <View
            key={category}
            style={tw`min-w-[42%] flex-row items-center gap-2`}
          >
            <IconBadge {...CATEGORY_BADGES[category]} size={30} />
            <AppText variant="caption">{getCategoryName(category)}</AppText>
          </View>
        ))}
      </View>
    </Surface>
  );
}
