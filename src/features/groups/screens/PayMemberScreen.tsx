import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, TextButton, inputPresets } from '../../../components';
import { useDisclosure } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { PaymentReview } from '../../send';
import { MemberAvatar } from '../components/MemberAvatar';
import { TextPromptSheet } from '../components/TextPromptSheet';
import { buildPartialAmountSchema } from '../groupSchemas';
import { usePayMemberAction } from '../hooks/usePayMemberAction';
import { getMemberName } from '../memberLabels';

export function PayMemberScreen({
  navigation,
  route,
}: StackScreenProps<'PayMember'>) {
  const { t } = useTranslation(['groups', 'splits']);
  const { group, suggestion } = route.params;
  const { toMemberId } = suggestion;
  // A debt above the daily cap or the user's funds is paid in parts.
  const [amountAUD, setAmountAUD] = useState(suggestion.amountAUD);
  const amountSheet = useDisclosure();
  const payAction = usePayMemberAction(group, (payment) =>
    navigation.replace('SendReceipt', { payment })
  );

  function handleAmountChange(newAmountAUD: string): void {
    setAmountAUD(newAmountAUD);
    payAction.clearError();
  }

  return (
    <PaymentReview
      title={t('settleUp.title')}
      headerVariant="close"
      avatar={<MemberAvatar group={group} memberId={toMemberId} size={64} />}
      headline={t('settleUp.payHeadline', {
        name: getMemberName(group, toMemberId),
      })}
      amount={amountAUD}
      currency={HOME_CURRENCY}
      notice={
        <TextButton
          label={t('settleUp.payPart')}
          isDisabled={payAction.isLocked}
          onPress={amountSheet.open}
        />
      }
      action={payAction}
      onSubmit={(quoteId) =>
        payAction.submit({ toMemberId, amountAUD, quoteId })
      }
    >
      <DetailRow label={t('splits:pay.purpose')} value={group.name} />
      <TextPromptSheet
        {...inputPresets.homeAmount}
        isVisible={amountSheet.isOpen}
        title={t('settleUp.payPart')}
        label={t('payments.amountAUD')}
        initialText={amountAUD}
        schema={buildPartialAmountSchema(suggestion.amountAUD)}
        onSubmit={handleAmountChange}
        onClose={amountSheet.close}
      />
    </PaymentReview>
  );
}
