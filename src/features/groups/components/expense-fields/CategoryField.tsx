import { useController } from 'react-hook-form';
import { Chip, ChipRow } from '../../../../components';
import { getCategoryName } from '../../../transactions';
import type { ExpenseDraft } from '../../expenseDraft';

const CATEGORIES: ExpenseDraft['category'][] = [
  'food',
  'drinks',
  'transport',
  'accommodation',
  'other',
];

export function CategoryField() {
  const { field } = useController<ExpenseDraft>({ name: 'category' });
  return (
    <ChipRow>
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={getCategoryName(category)}
          isSelected={category === field.value}
          onPress={() => field.onChange(category)}
        />
      ))}
    </ChipRow>
  );
}
