import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { ExpenseList } from '../components/ExpenseList';
import { useExpenses } from '../hooks/useExpenseQueries';

export function PersonalExpensesScreen({
  navigation,
}: StackScreenProps<'PersonalExpenses'>) {
  const { t } = useTranslation('expenses');
  const { expensesQuery } = useExpenses(null);
  return (
    <Screen
      title={t('personal.title')}
      query={expensesQuery}
      isScrollable={false}
      footer={
        <Button
          label={t('add')}
          icon={Plus}
          onPress={() => navigation.navigate('AddExpense', { groupId: null })}
        />
      }
    >
      <ExpenseList
        groupId={null}
        emptyState={
          <EmptyState
            icon={ReceiptText}
            title={t('personal.emptyTitle')}
            message={t('personal.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
