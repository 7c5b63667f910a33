import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UnconfirmedWriteError } from '../../../api';
import { Button, QueryContent, Screen, Skeleton } from '../../../components';
import { useHasPassed } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { ApprovalRequest } from '../components/ApprovalRequest';
import { ApprovalResult } from '../components/ApprovalResult';
import { DecisionButtons } from '../components/DecisionButtons';
import {
  useDecideApproval,
  usePaymentApproval,
} from '../hooks/usePaymentApproval';

export function PaymentApprovalScreen({
  navigation,
  route,
}: StackScreenProps<'PaymentApproval'>) {
  const { t } = useTranslation(['paymentApprovals', 'common']);
  const { tw } = useTheme();
  const { approvalId } = route.params;
  const approvalQuery = usePaymentApproval(approvalId);
  const decideApproval = useDecideApproval(approvalId);
  const approval = approvalQuery.data;
  // A decision in flight may have reached the server in time.
  const hasTimedOut =
    useHasPassed(approval?.deadlineMs) && !decideApproval.isPending;
  const isUnconfirmed =
    decideApproval.error instanceof UnconfirmedWriteError &&
    decideApproval.variables?.decision === 'approve' &&
    approvalQuery.dataUpdatedAt < decideApproval.submittedAt;

  if (approval && (approval.state !== 'pending' || hasTimedOut)) {
    return (
      <Screen
        header={<View style={tw`h-3`} />}
        footer={
          <Button
            label={t('common:actions.done')}
            onPress={navigation.goBack}
          />
        }
      >
        <ApprovalResult approval={approval} isUnconfirmed={isUnconfirmed} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('title')}
      headerVariant="close"
      footer={
        approval && (
          <DecisionButtons
            key={approval.id}
            approval={approval}
            mutation={decideApproval}
          />
        )
      }
    >
      <QueryContent
        query={approvalQuery}
        skeleton={
          <View style={tw`items-center gap-3 pt-16`}>
            <Skeleton style={tw`size-18 rounded-full`} />
            <Skeleton style={tw`h-5 w-36`} />
            <Skeleton style={tw`h-12 w-44`} />
            <Skeleton style={tw`mt-16 h-40 w-full`} />
          </View>
        }
      >
        {(pendingApproval) => <ApprovalRequest approval={pendingApproval} />}
      </QueryContent>
    </Screen>
  );
}
