import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  IconBadge,
  ListRow,
  MoneyText,
  RowGroup,
  Section,
} from '../../../components';
import { colors, tw } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { CATEGORY_BADGES, getCategoryName } from '../../transactions';
import type { TripDetail } from '../types';

const BADGES = {
  ...CATEGORY_BADGES,
  cash: { icon: Banknote, color: 'text-muted' },
} as const;

interface CategoryBreakdownProps {
  categories: TripDetail['categories'];
}

export function CategoryBreakdown({ categories }: CategoryBreakdownProps) {
  const { t } = useTranslation('trips');
  return (
    <Section title={t('categories.title')}>
      <RowGroup>
        {/* The rows below state the same percentages for screen readers. */}
        <View
          aria-hidden
          style={tw`mb-1.5 mt-3 h-2.5 flex-row gap-0.5 overflow-hidden rounded-full`}
        >
          {categories.map(({ category, percent }) => (
            <View
              key={category}
              style={[
                tw`min-w-1`,
                {
                  flexGrow: percent,
                  backgroundColor: colors[BADGES[category].color],
                },
              ]}
            />
          ))}
        </View>
        {categories.map(({ category, purchaseCount, spentAUD, percent }) => (
          <ListRow
            key={category}
            title={
              category === 'cash'
                ? t('categories.cash')
                : getCategoryName(category)
            }
            subtitle={t(
              category === 'cash'
                ? 'categories.withdrawals'
                : 'categories.purchases',
              { count: purchaseCount }
            )}
            leading={<IconBadge {...BADGES[category]} />}
            trailing={
              <>
                <MoneyText amount={spentAUD} currency={HOME_CURRENCY} />
                <AppText variant="caption" color="text-muted">
                  {t('categories.percent', { percent })}
                </AppText>
              </>
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
