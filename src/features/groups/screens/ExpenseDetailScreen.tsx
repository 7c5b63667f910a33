import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../../api';
import { IconButton, QueryContent, Screen } from '../../../components';
import { useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { ConfirmButton } from '../components/ConfirmButton';
import { ExpenseDetails } from '../components/ExpenseDetails';
import { useExpense, useExpenses } from '../hooks/useExpenseQueries';
import { useDeleteExpense } from '../hooks/useGroupMutations';
import type { Expense } from '../types';

interface LoadedExpenseScreenProps {
  expense: Expense;
  query: ReturnType<typeof useExpense>;
}

function LoadedExpenseScreen({ expense, query }: LoadedExpenseScreenProps) {
  const { t } = useTranslation('expenses');
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { showToast, showErrorToast } = useToast();
  const { groupDetail } = useExpenses(expense.groupId);
  const deletion = useDeleteExpense();
  const removedMembers = groupDetail?.removedMembers ?? [];
  const canEdit = !expense.isDeleted && Big(expense.amount).gt(0);

  function handleDeleted(): void {
    showToast(t('detail.deleteDone'));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('detail.title')}
      query={query}
      headerAction={
        canEdit && (
          <IconButton
            icon={Pencil}
            label={t('form.editTitle')}
            isDisabled={isOffline}
            onPress={() =>
              navigation.navigate('EditExpense', { expense, removedMembers })
            }
          />
        )
      }
    >
      <ExpenseDetails expense={expense} group={groupDetail} />
      {!expense.isDeleted && (
        <View style={tw`mt-auto pt-3`}>
          <ConfirmButton
            label={t('detail.delete')}
            title={t('detail.deleteTitle')}
            message={t(
              `detail.deleteMessages.${expense.groupId ? 'group' : 'personal'}`
            )}
            confirmLabel={t('detail.deleteConfirm')}
            isLoading={deletion.isPending}
            requiresConnection
            onConfirm={() =>
              deletion
                .mutateAsync(expense, {
                  onSuccess: handleDeleted,
                })
                .catch(showErrorToast)
            }
          />
        </View>
      )}
    </Screen>
  );
}

export function ExpenseDetailScreen({
  route,
}: StackScreenProps<'ExpenseDetail'>) {
  const { t } = useTranslation('expenses');
  const expenseQuery = useExpense(route.params.expenseId);
  const expense = expenseQuery.data ?? route.params.cachedExpense;
  if (expense !== undefined) {
    return <LoadedExpenseScreen expense={expense} query={expenseQuery} />;
  }
  return (
    <Screen title={t('detail.title')}>
      <QueryContent query={expenseQuery}>{() => null}</QueryContent>
    </Screen>
  );
}
