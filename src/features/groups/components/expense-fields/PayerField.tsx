import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  Chip,
  ChipRow,
  ListRow,
  PickerRow,
  RowGroup,
  SelectionMark,
} from '../../../../components';
import { useDisclosure } from '../../../../hooks';
import type { ExpenseDraft } from '../../expenseDraft';
import { getMemberLabel, getShortLabel } from '../../memberLabels';
import type { MemberDirectory } from '../../types';
import { MemberAvatar } from '../MemberAvatar';

const PAYMENT_METHODS = [
  { value: 'cash', icon: Banknote },
  { value: 'card', icon: CreditCard },
] as const;

interface PayerFieldProps {
  /** Undefined for a personal expense, which has only a payment method. */
  group: MemberDirectory | undefined;
  isReadOnly: boolean;
}

export function PayerField({ group, isReadOnly }: PayerFieldProps) {
  const { t } = useTranslation(['expenses', 'groups', 'common']);
  const { field: payer, fieldState } = useController<
    ExpenseDraft,
    'payerMemberId'
  >({ name: 'payerMemberId' });
  const { field: method } = useController<ExpenseDraft, 'paymentMethod'>({
    name: 'paymentMethod',
  });
  const sheet = useDisclosure();
  const name = group ? getShortLabel(group, payer.value) : t('groups:you');
  const isPayerMissing = group !== undefined && payer.value === null;

  function handleSelect(memberId: string): void {
    payer.onChange(memberId);
    sheet.close();
  }

  return (
    <>
      <PickerRow
        label={t('form.payer')}
        value={
          isPayerMissing
            ? t('common:choose')
            : t(`form.payerValues.${method.value}`, { name })
        }
        error={fieldState.error?.message}
        isReadOnly={isReadOnly}
        onPress={sheet.open}
      />
      <BottomSheet
        isVisible={sheet.isOpen}
        title={t('form.payer')}
        footer={
          <Button label={t('common:actions.done')} onPress={sheet.close} />
        }
        onClose={sheet.close}
      >
        <ChipRow>
          {PAYMENT_METHODS.map(({ value, icon }) => (
            <Chip
              key={value}
              label={t(`paymentMethods.${value}`)}
              icon={icon}
              isSelected={value === method.value}
              onPress={() => method.onChange(value)}
            />
          ))}
        </ChipRow>
        {group && (
          <RowGroup>
            {group.members.map(({ id }) => (
              <ListRow
                key={id}
                title={getMemberLabel(group, id)}
                leading={<MemberAvatar group={group} memberId={id} />}
                trailing={<SelectionMark isSelected={id === payer.value} />}
                isSelected={id === payer.value}
                onPress={() => handleSelect(id)}
              />
            ))}
          </RowGroup>
        )}
      </BottomSheet>
    </>
  );
}
