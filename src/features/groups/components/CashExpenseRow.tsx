import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow } from '../../../components';
import { CATEGORY_BADGES } from '../../transactions';
import type { Expense } from '../types';
import { ConvertedAmount } from './ConvertedAmount';

/** An expense that the user paid in cash, as a debit among transactions. */
export function CashExpenseRow({ expense }: { expense: Expense }) {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();

  return (
    <ListRow
      title={expense.title}
      maxTitleLines={2}
      subtitle={t('paymentMethods.cash')}
      leading={<IconBadge {...CATEGORY_BADGES.cash} />}
      trailing={<ConvertedAmount {...expense} amount={`-${expense.amount}`} />}
      onPress={() =>
        navigation.navigate('ExpenseDetail', {
          expenseId: expense.id,
          cachedExpense: expense,
        })
      }
    />
  );
}
