import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  QueryContent,
  Screen,
  Skeleton,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { tw } from '../../../theme';
import { StudentIdCard } from '../components/StudentIdCard';
import { StudentIdNotice } from '../components/StudentIdNotice';
import { useCurrentStudentId } from '../hooks/useCurrentStudentId';
import { useStudentIdStatus } from '../hooks/useStudentIdStatus';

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
        (state === 'rejected' || state === 'expired') && (
          <Button
            label={t(`${state}.action`)}
            requiresConnection
            onPress={handleApply}
          />
        )
      }
    >
      <QueryContent
        query={statusQuery}
        skeleton={<Skeleton style={tw`h-140`} />}
      >
        {({ renewal }) =>
          studentId ? (
            <>
              <StudentIdNotice studentId={studentId} />
              {renewal && state === 'approved' && (
                <StudentIdNotice studentId={renewal} isRenewal />
              )}
              <StudentIdCard studentId={studentId} />
              {state === 'approved' && renewal?.state !== 'pending' && (
                <Button
                  label={t('renewal.action')}
                  variant="secondary"
                  requiresConnection
                  onPress={handleApply}
                />
              )}
            </>
          ) : (
            <EmptyState
              icon={IdCard}
              title={t('empty.title')}
              message={t('empty.message')}
              action={{
                label: t('empty.action'),
                requiresConnection: true,
                onPress: handleApply,
              }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
