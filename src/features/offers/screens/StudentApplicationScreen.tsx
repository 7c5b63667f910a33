import { useTranslation } from 'react-i18next';
import { QueryContent, Screen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { ApplicationForm } from '../components/ApplicationForm';
import { useStudentIdStatus } from '../hooks/useStudentIdStatus';

export function StudentApplicationScreen({
  navigation,
}: StackScreenProps<'StudentApplication'>) {
  const { t } = useTranslation('studentId');
  const statusQuery = useStudentIdStatus();

  // The form takes its limits and default values from the status.
  if (statusQuery.data === undefined) {
    return (
      <Screen title={t('application.title')} headerVariant="close">
        <QueryContent query={statusQuery}>{() => null}</QueryContent>
      </Screen>
    );
  }
  return (
    <ApplicationForm
      status={statusQuery.data}
      onSubmitted={() => navigation.popTo('StudentId')}
    />
  );
}
