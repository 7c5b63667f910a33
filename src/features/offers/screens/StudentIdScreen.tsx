import { useTranslation } from 'react-i18next';
import { Button, QueryContent, Screen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { StudentIdCard } from '../components/StudentIdCard';
import { StudentIdIntro } from '../components/StudentIdIntro';
import { StudentIdNotice } from '../components/StudentIdNotice';
import { StudentIdSkeleton } from '../components/StudentIdSkeleton';
import {
  useCurrentStudentId,
  useStudentIdStatus,
} from '../hooks/useStudentIdStatus';

export function StudentIdScreen({ navigation }: StackScreenProps<'StudentId'>) {
  const { t } = useTranslation('studentId');
  const statusQuery = useStudentIdStatus();
  const studentId = useCurrentStudentId();
  const state = studentId?.state;

  function handleApply(): void {
    navigation.navigate('StudentApplication');
  }

  return (
    <Screen
      title={t('title')}
      query={statusQuery}
      footer={
        statusQuery.data !== undefined &&
        state !== 'approved' && (
          <Button
            label={t(state ? `${state}.action` : 'intro.action')}
            variant={state === 'pending' ? 'secondary' : 'primary'}
            requiresConnection
            onPress={handleApply}
          />
        )
      }
    >
      <QueryContent query={statusQuery} skeleton={<StudentIdSkeleton />}>
        {({ renewal }) =>
          studentId ? (
            <>
              <StudentIdNotice studentId={studentId} />
              {renewal && state === 'approved' && (
                <StudentIdNotice studentId={renewal} isRenewal />
              )}
              <StudentIdCard studentId={studentId} />
              {state === 'approved' && (
                <Button
                  label={t(
                    renewal?.state === 'pending'
                      ? 'renewal.pending.action'
                      : 'renewal.action'
                  )}
                  variant="secondary"
                  requiresConnection
                  onPress={handleApply}
                />
              )}
            </>
          ) : (
            <StudentIdIntro />
          )
        }
      </QueryContent>
    </Screen>
  );
}
