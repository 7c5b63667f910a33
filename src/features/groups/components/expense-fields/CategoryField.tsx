import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../../components';
import { MERCHANT_CATEGORIES } from '../../../transactions';
import type { ExpenseDraft } from '../../expenseDraft';

export function CategoryField() {
  const { t } = useTranslation('expenses');
  const { field } = useController<ExpenseDraft>({ name: 'category' });
  return (
    <ChipRow>
      {MERCHANT_CATEGORIES.map((category) => (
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
