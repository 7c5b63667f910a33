import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, RowGroup } from '../../../components';
import type { SchemaForm } from '../../../hooks';
import type { ExpenseDraft } from '../expenseDraft';
import { useGroup } from '../hooks/useGroupQueries';
import type { MemberReference } from '../types';
import { AmountField } from './expense-fields/AmountField';
import { CategoryField } from './expense-fields/CategoryField';
import { DateField } from './expense-fields/DateField';
import { GroupField } from './expense-fields/GroupField';
import { PayerField } from './expense-fields/PayerField';
import { RateField } from './expense-fields/RateField';
import { SharesField } from './expense-fields/SharesField';
import { TitleField } from './expense-fields/TitleField';

interface ExpenseFormProps {
  title: string;
  schemaForm: SchemaForm<ExpenseDraft, ExpenseDraft>;
  /** A card purchase fixes the amount, currency, rate and payer. */
  isPurchase: boolean;
  /** An expense that the server has cannot change its group, or be edited offline. */
  isSaved?: boolean;
  /** Only the author can override the rate. */
  isAuthor?: boolean;
  removedMembers?: MemberReference[];
  /** Shown above the fields. */
  notice?: ReactNode;
  secondaryAction?: ReactNode;
}

export function ExpenseForm({
  isPurchase,
  isSaved = false,
  isAuthor = true,
  removedMembers,
  notice,
  ...screenProps
}: ExpenseFormProps) {
  const { t } = useTranslation();
  const groupId = useWatch({
    control: screenProps.schemaForm.form.control,
    name: 'groupId',
  });
  const group = useGroup(groupId);
  const directory = group && { ...group, removedMembers };

  return (
    <FormScreen
      {...screenProps}
      headerVariant="close"
      submitLabel={t('actions.save')}
      requiresConnection={isSaved}
    >
      {notice}
      <AmountField isReadOnly={isPurchase} />
      <CategoryField />
      <TitleField acceptsReceipt={!isSaved} />
      <RowGroup>
        <GroupField isReadOnly={isSaved || isPurchase} />
        <PayerField group={directory} isReadOnly={isPurchase} />
        <DateField />
        {!isPurchase && <RateField isReadOnly={!isAuthor} />}
      </RowGroup>
      {directory && <SharesField group={directory} />}
    </FormScreen>
  );
}
