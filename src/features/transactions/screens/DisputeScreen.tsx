import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  LargeAmount,
  Notice,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonRows,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { DisputeNotice } from '../components/DisputeNotice';
import { DisputeRows } from '../components/DisputeRows';
import { DisputeTimeline } from '../components/DisputeTimeline';
import { useDispute } from '../hooks/useDisputes';

function DisputeSkeleton() {
  const { tw } = useTheme();
  return (
    <>
      <View style={tw`items-center gap-3 pb-5 pt-3`}>
        <Skeleton style={tw`h-5 w-32`} />
        <Skeleton style={tw`h-12 w-44`} />
      </View>
      <SkeletonRows />
    </>
  );
}

export function DisputeScreen({
  navigation,
  route,
}: StackScreenProps<'Dispute'>) {
  const { t } = useTranslation('disputes');
  const { tw } = useTheme();
  const disputeQuery = useDispute(route.params.disputeId);
  const caseId = disputeQuery.data?.caseId;

  return (
    <Screen
      title={t('detailTitle')}
      query={disputeQuery}
      footer={
        caseId && (
          <Button
            label={t('openMessages')}
            icon={MessagesSquare}
            onPress={() =>
              navigation.navigate('SupportCase', { caseId }, { pop: true })
            }
          />
        )
      }
    >
      <QueryContent query={disputeQuery} skeleton={<DisputeSkeleton />}>
        {(dispute) => (
          <>
            <View style={tw`items-center py-2`}>
              <AppText variant="section" style={tw`text-center`}>
                {dispute.merchantDisplayName}
              </AppText>
              <LargeAmount
                amount={dispute.amount}
                currency={dispute.currency}
              />
            </View>
            <DisputeNotice dispute={dispute} />
            {dispute.requiresEvidence && (
              <Notice
                color="warning"
                title={t('evidenceRequired.title')}
                message={t('evidenceRequired.message')}
              />
            )}
            <DisputeTimeline dispute={dispute} />
            <DisputeRows dispute={dispute} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
