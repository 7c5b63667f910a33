import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api';
import { AppText, IconBadge, MoneyText } from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { CATEGORY_BADGES } from '../../transactions';
import { getSpendingCategoryName } from '../tripLabels';

interface CategoryRowProps {
  spending: Schemas['CategorySpending'];
}

/** Unlike a ListRow, it wraps the amount instead of breaking "Accommodation" on a narrow screen. */
export function CategoryRow({
  spending: { category, purchaseCount, spentAUD, percent },
}: CategoryRowProps) {
  const { t } = useTranslation('trips');
  const { tw } = useTheme();
  const isCash = category === 'cash';
  return (
    <View accessible style={tw`flex-row items-center gap-3 py-2.5`}>
      <IconBadge {...CATEGORY_BADGES[category]} />
      <View style={tw`flex-1`}>
        <View style={tw`flex-row flex-wrap justify-end gap-x-1`}>
          <AppText style={tw`grow`}>
            {getSpendingCategoryName(category)}
          </AppText>
          <MoneyText amount={spentAUD} currency={HOME_CURRENCY} />
        </View>
        <View style={tw`flex-row gap-3`}>
          <AppText variant="caption" color="text-muted" style={tw`flex-1`}>
            {t(isCash ? 'categories.withdrawals' : 'categories.purchases', {
              count: purchaseCount,
            })}
          </AppText>
          <AppText variant="caption" color="text-muted">
            {t('categories.percent', { percent })}
          </AppText>
        </View>
      </View>
    </View>
  );
}
