import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  ErrorNotice,
  QueryContent,
  Screen,
  SkeletonRows,
  StatusMessage,
} from '../../../components';
import { useDisclosure } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { useRestrictionEnd } from '../../account';
import { usePreventBack } from '../../money-actions';
import { EmergencyCodeNotice } from '../components/EmergencyCodeNotice';
import { EmergencyCodeSteps } from '../components/EmergencyCodeSteps';
import { IssuedEmergencyCode } from '../components/IssuedEmergencyCode';
import {
  useEmergencyCodeStatus,
  useIssueEmergencyCode,
} from '../hooks/useEmergencyCode';

export function EmergencyCodeScreen({
  navigation,
}: StackScreenProps<'EmergencyCode'>) {
  const { t } = useTranslation('security');
  const restrictionEnd = useRestrictionEnd();
  const statusQuery = useEmergencyCodeStatus();
  const issueCode = useIssueEmergencyCode();
  const confirmation = useDisclosure();
  // The request replaces the old code, and only this screen can show the new one.
  usePreventBack(issueCode.isPending);

  if (issueCode.data) {
    return (
      <IssuedEmergencyCode
        emergencyCode={issueCode.data}
        onDone={navigation.goBack}
      />
    );
  }

  const hasActiveCode = statusQuery.data?.state === 'active';
  const isRestricted = hasActiveCode && restrictionEnd !== null;
  return (
    <Screen
      title={t('emergencyCode.title')}
      query={statusQuery}
      footer={
        <>
          <ErrorNotice error={issueCode.error} />
          <Button
            label={t(
              hasActiveCode ? 'emergencyCode.replace' : 'emergencyCode.create'
            )}
            variant={hasActiveCode ? 'secondary' : 'primary'}
            isDisabled={statusQuery.data === undefined || isRestricted}
            isLoading={issueCode.isPending}
            requiresConnection
            onPress={hasActiveCode ? confirmation.open : issueCode.mutate}
          />
        </>
      }
    >
      {statusQuery.data && <EmergencyCodeNotice status={statusQuery.data} />}
      <StatusMessage
        icon={Snowflake}
        color="transport"
        title={t('emergencyCode.introTitle')}
        message={t('emergencyCode.introMessage')}
      />
      <QueryContent
        query={statusQuery}
        skeleton={<SkeletonRows rowCount={3} />}
      >
        {() => <EmergencyCodeSteps />}
      </QueryContent>
      <ConfirmSheet
        isVisible={confirmation.isOpen}
        title={t('emergencyCode.replaceTitle')}
        message={t('emergencyCode.replaceMessage')}
        confirmLabel={t('emergencyCode.replaceConfirm')}
        isDestructive
        onConfirm={issueCode.mutate}
        onClose={confirmation.close}
      />
    </Screen>
  );
}
