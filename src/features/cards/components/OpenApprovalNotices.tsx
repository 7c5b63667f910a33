import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useHasPassed } from '../../../hooks';
import { formatMoney } from '../../../utils/money';
import { addDeadline, useOpenApprovals } from '../hooks/usePaymentApproval';
import type { TimedApproval } from '../hooks/usePaymentApproval';

function OpenApprovalNotice({ approval }: { approval: TimedApproval }) {
  const { t } = useTranslation('paymentApprovals', { keyPrefix: 'waiting' });
  const navigation = useNavigation();
  const hasExpired = useHasPassed(approval.deadlineMs);
  if (hasExpired) {
    return null;
  }
  return (
    <Notice
      color="warning"
      title={t('title')}
      message={t('message', {
        amount: formatMoney(approval.localAmount, approval.localCurrency),
        merchant: approval.merchantDisplayName,
      })}
      action={{
        label: t('action'),
        onPress: () =>
          navigation.navigate('PaymentApproval', { approvalId: approval.id }),
      }}
    />
  );
}

/** Links to each undecided request until it expires. */
export function OpenApprovalNotices() {
  const { data: approvals = [], dataUpdatedAt } = useOpenApprovals();
  return approvals.map((approval) => (
    <OpenApprovalNotice
      key={approval.id}
      approval={addDeadline(approval, dataUpdatedAt)}
    />
  ));
}
