import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { IconBadge, OptionSheet, PickerRow } from '../../../components';
import { useDisclosure, useToast } from '../../../hooks';
import {
  CATEGORY_BADGES,
  MERCHANT_CATEGORIES,
  getCategoryName,
} from '../categories';
import { useUpdateAnnotation } from '../hooks/useAnnotation';
import type { MerchantCategory, Transaction } from '../types';

interface CategoryRowProps {
  transaction: Transaction;
  isEditable: boolean;
}

export function CategoryRow({ transaction, isEditable }: CategoryRowProps) {
  const { t } = useTranslation([
    'annotations',
    'transactionDetail',
    'transactions',
  ]);
  const isOffline = useIsOffline();
  const sheet = useDisclosure();
  const { showToast, showErrorToast } = useToast();
  const update = useUpdateAnnotation({
    type: 'transaction',
    id: transaction.id,
  });
  const category = transaction.category ?? 'other';

  function handleSelect(selectedCategory: MerchantCategory): void {
    const name = getCategoryName(selectedCategory);
    update
      .mutateAsync(
        { category: selectedCategory },
        {
          onSuccess: () => showToast(t('category.saved', { name })),
        }
      )
      .catch(showErrorToast);
  }

  return (
    <>
      <PickerRow
        label={t('transactionDetail:rows.category')}
        value={
          transaction.isCash
            ? t('transactions:cashWithdrawal')
            : getCategoryName(category)
        }
        isReadOnly={!isEditable || isOffline || update.isPending}
        onPress={sheet.open}
      />
      <OptionSheet
        isVisible={sheet.isOpen}
        title={t('category.title')}
        options={MERCHANT_CATEGORIES.map((value) => ({
          value,
          label: getCategoryName(value),
          description:
            value === transaction.merchantCategory
              ? t('category.original')
              : undefined,
          leading: <IconBadge {...CATEGORY_BADGES[value]} />,
        }))}
        selectedValue={category}
        onSelect={handleSelect}
        onClose={sheet.close}
      />
    </>
  );
}
