import Big from 'big.js';
import Undo from 'lucide-react-native/icons/undo-2';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  FormScreen,
  FormSelectField,
  FormTextField,
  IconBadge,
  LargeAmount,
  Notice,
  Surface,
} from '../../../components';
import { useSchemaForm } from '../../../hooks';
import { useTheme } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import {
  CATEGORY_BADGES,
  MERCHANT_CATEGORIES,
  getCategoryName,
} from '../../transactions';
import {
  NOT_SPENT_VALUE,
  buildCashCountSchema,
  parseCashAmount,
} from '../cashCountSchema';
import { useCountCash } from '../hooks/useTripCosts';
import type { CashBalance } from '../types';

interface CashCountFormProps {
  tripId: string;
  balance: CashBalance;
  onSaved: () => void;
}

interface CashDifferenceProps {
  /** The counted amount minus the balance. */
  difference: Big;
  currency: string;
}

function CashDifference({ difference, currency }: CashDifferenceProps) {
  const { t } = useTranslation('tripCosts');
  const amount = formatMoney(difference.abs(), currency);
  if (difference.eq(0)) {
    return <Notice color="success" message={t('cash.exact')} />;
  }
  if (difference.gt(0)) {
    return <Notice message={t('cash.surplus', { amount })} />;
  }
  return (
    <FormSelectField
      name="category"
      label={t('cash.category', { amount })}
      options={[
        ...MERCHANT_CATEGORIES.map((category) => ({
          value: category,
          label: getCategoryName(category),
          leading: <IconBadge {...CATEGORY_BADGES[category]} />,
        })),
        {
          value: NOT_SPENT_VALUE,
          label: t('cash.notSpent'),
          description: t('cash.notSpentHint'),
          leading: <IconBadge icon={Undo} color="text-muted" />,
        },
      ]}
    />
  );
}

export function CashCountForm({
  tripId,
  balance,
  onSaved,
}: CashCountFormProps) {
  const { t } = useTranslation('tripCosts');
  const { tw } = useTheme();
  const { currency } = balance;
  const { mutateAsync: countCash } = useCountCash(tripId);
  const schemaForm = useSchemaForm({
    schema: buildCashCountSchema(balance),
    defaultValues: { amount: '', category: 'other' },
    async onSubmit(values) {
      await countCash({ ...values, currency });
      onSaved();
    },
  });
  const { control } = schemaForm.form;
  const amountText = useWatch({ control, name: 'amount' });
  const { amount } = parseCashAmount(amountText, balance);

  return (
    <FormScreen
      title={t('cash.title')}
      headerVariant="close"
      schemaForm={schemaForm}
      submitLabel={t('cash.submit')}
    >
      <Surface style={tw`items-center gap-1 py-6`}>
        <AppText variant="label" color="text-muted">
          {t('cash.expected')}
        </AppText>
        <LargeAmount amount={balance.amount} currency={currency} />
        <AppText variant="caption" color="text-muted" style={tw`text-center`}>
          {t('cash.expectedHint')}
        </AppText>
      </Surface>
      <FormTextField
        numberFormat={balance}
        name="amount"
        label={t('cash.amount', { currency })}
      />
      {amount !== undefined && (
        <CashDifference
          difference={Big(amount).minus(balance.amount)}
          currency={currency}
        />
      )}
    </FormScreen>
  );
}
