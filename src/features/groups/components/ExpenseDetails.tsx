import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import {
  DetailRow,
  IconBadge,
  ListRow,
  MoneyRow,
  Notice,
  RowGroup,
} from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatLongDate } from '../../../utils/dates';
import { formatRate } from '../../../utils/money';
import { PaymentHeadline } from '../../send';
import { CATEGORY_BADGES, getCategoryName } from '../../transactions';
import { CostTripPanel } from '../../trips';
import { getShortLabel } from '../memberLabels';
import type { Expense, Group } from '../types';
import { ExpenseAnnotation } from './ExpenseAnnotation';
import { ExpenseHistory } from './ExpenseHistory';
import { ExpenseShares } from './ExpenseShares';

interface ExpenseDetailsProps {
  expense: Expense;
  /** Undefined for a personal expense, and while the group loads. */
  group: Group | undefined;
}

export function ExpenseDetails({ expense, group }: ExpenseDetailsProps) {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const { amount, category, currency, paymentMethod, sourceTransactionId } =
    expense;

  return (
    <>
      <PaymentHeadline
        avatar={<IconBadge {...CATEGORY_BADGES[category]} size={64} />}
        headline={expense.title}
        amount={amount}
        currency={currency}
      />
      <ExpenseAnnotation expense={expense} />
      {expense.isDeleted && (
        <Notice color="warning" message={t('detail.deleted')} />
      )}
      {Big(amount).eq(0) && <Notice message={t('row.refunded')} />}
      <RowGroup>
        {group && (
          <>
            <DetailRow label={t('form.group')} value={group.name} />
            <DetailRow
              label={t('form.payer')}
              value={getShortLabel(group, expense.payerMemberId)}
            />
          </>
        )}
        <DetailRow
          label={t('detail.paymentMethod')}
          value={t(`paymentMethods.${paymentMethod}`)}
        />
        <DetailRow
          label={t('detail.category')}
          value={getCategoryName(category)}
        />
        <DetailRow
          label={t('form.date')}
          value={formatLongDate(expense.date)}
        />
        {currency !== HOME_CURRENCY && (
          <>
            <MoneyRow label={t('detail.valueAUD')} amount={expense.amountAUD} />
            <DetailRow
              label={t(`detail.rateSources.${expense.rateSource}`)}
              value={formatRate(expense.unitsPerAUD, HOME_CURRENCY, currency)}
            />
          </>
        )}
      </RowGroup>
      {!expense.isDeleted && <CostTripPanel recordId={expense.id} />}
      {sourceTransactionId !== null && (
        <RowGroup>
          <ListRow
            title={t('detail.purchase')}
            subtitle={t('detail.purchaseHint')}
            leading={<IconBadge icon={CreditCard} />}
            onPress={() =>
              navigation.navigate('TransactionDetail', {
                transactionId: sourceTransactionId,
              })
            }
          />
        </RowGroup>
      )}
      {group && (
        <>
          <ExpenseShares group={group} expense={expense} />
          <ExpenseHistory group={group} expenseId={expense.id} />
        </>
      )}
    </>
  );
}
