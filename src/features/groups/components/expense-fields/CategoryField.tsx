import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../../components';
import type { ExpenseDraft } from '../../expenseDraft';

const CATEGORIES: ExpenseDraft['category'][] = [
  'food',
  'drinks',
  'transport',
  'accommodation',
  'other',
];

export function CategoryField() {
  const { t } = useTranslation('expenses');
  const { field } = useController<ExpenseDraft>({ name: 'category' });
  return (
    <ChipRow>
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`form.categories.${category}`)}
          isSelected={category === field.value}
          onPress={() => field.onChange(category)}
        />
      ))}
    </ChipRow>
  );
}
