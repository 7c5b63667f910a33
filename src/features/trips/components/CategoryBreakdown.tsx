import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup, Section } from '../../../components';
import { colors, tw } from '../../../theme';
import { CATEGORY_BADGES } from '../../transactions';
import type { TripDetail } from '../types';
import { CategoryRow } from './CategoryRow';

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
                  backgroundColor: colors[CATEGORY_BADGES[category].color],
                },
              ]}
            />
          ))}
        </View>
        {categories.map((spending) => (
          <CategoryRow key={spending.category} spending={spending} />
        ))}
      </RowGroup>
    </Section>
  );
}
