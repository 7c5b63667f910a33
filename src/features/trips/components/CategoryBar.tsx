import { View } from 'react-native';
import { useTheme } from '../../../theme';
import { CATEGORY_BADGES } from '../../transactions';
import type { TripDetail } from '../types';

interface CategoryBarProps {
  categories: TripDetail['categories'];
}

/** Hidden from screen readers: CategoryBreakdown's rows state the same percentages. */
export function CategoryBar({ categories }: CategoryBarProps) {
  const { tints, tw } = useTheme();

  return (
    <View aria-hidden style={tw`mb-1.5 mt-3 h-2.5 flex-row gap-0.5`}>
      {categories.map(({ category, percent }) => (
        <View
          key={category}
          style={[
            tw`min-w-2.5 rounded-full`,
            {
              flexGrow: percent,
              backgroundColor: tints[CATEGORY_BADGES[category].color],
            },
          ]}
        />
      ))}
    </View>
  );
}
