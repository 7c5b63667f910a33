import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { AppText, IconBadge, ListRow, MoneyText } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { DEBT_COLORS, getDebtStatus } from '../../../utils/debts';
import { formatMoney } from '../../../utils/money';
import { CATEGORY_BADGES } from '../../transactions';
import { computeBalanceChange } from '../balances';
import { getShortLabel } from '../memberLabels';
import type { Expense, MemberDirectory } from '../types';
import { ConvertedAmount } from './ConvertedAmount';

interface BalanceChangeProps {
  expense: Expense;
  myMemberId: string;
}

interface ExpenseRowProps {
  expense: Expense;
  /** Undefined for a personal expense. */
  group: MemberDirectory | undefined;
}

function BalanceChange({ expense, myMemberId }: BalanceChangeProps) {
  const { t } = useTranslation('expenses');
  const isPayer = expense.payerMemberId === myMemberId;
  const changeAUD = computeBalanceChange(expense, myMemberId);
  const status = getDebtStatus(changeAUD);

  if (status === 'settled') {
    return (
      <AppText variant="caption" color="text-muted">
        {t(isPayer ? 'row.unshared' : 'row.uninvolved')}
      </AppText>
    );
  }
  return (
    <>
      <MoneyText
        amount={changeAUD}
        currency={HOME_CURRENCY}
        isSigned
        color={DEBT_COLORS[status]}
      />
      <AppText variant="caption" color="text-muted">
        {t(`row.effects.${status}`)}
      </AppText>
    </>
  );
}

export function ExpenseRow({ expense, group }: ExpenseRowProps) {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const { amount, currency, paymentMethod } = expense;
  const rowProps = {
    title: expense.title,
    maxTitleLines: 2,
    leading: <IconBadge {...CATEGORY_BADGES[expense.category]} />,
    onPress: () =>
      navigation.navigate('ExpenseDetail', {
        expenseId: expense.id,
        cachedExpense: expense,
      }),
  };

  if (Big(amount).eq(0)) {
    return <ListRow {...rowProps} subtitle={t('row.refunded')} />;
  }
  if (group === undefined) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t(`paymentMethods.${paymentMethod}`)}
        trailing={<ConvertedAmount {...expense} />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={t(`row.paid.${paymentMethod}`, {
        name: getShortLabel(group, expense.payerMemberId),
        amount: formatMoney(amount, currency),
      })}
      trailing={
        <BalanceChange expense={expense} myMemberId={group.myMemberId} />
      }
    />
  );
}
