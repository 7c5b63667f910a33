import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useCurrentStudentId } from '../hooks/useStudentIdStatus';
import { ProgramOption } from './ProgramOption';
import { StudentIdStatePill } from './StudentIdStatePill';

interface StudentOptionProps {
  /** Whether applying is the screen's main action. */
  isPrimary: boolean;
}

export function StudentOption({ isPrimary }: StudentOptionProps) {
  const { t } = useTranslation('cardProgram');
  const navigation = useNavigation();
  const state = useCurrentStudentId()?.state;
  const isIssued = state === 'approved' || state === 'expired';

  return (
    <ProgramOption
      icon={GraduationCap}
      color="accommodation"
      name={t('student.name')}
      eligibility={t('student.eligibility')}
      benefits={[t('student.flights'), t('student.offers'), t('student.id')]}
      statusPill={state && <StudentIdStatePill state={state} />}
    >
      {state === undefined ? (
        <Button
          label={t('student.apply')}
          variant={isPrimary ? 'primary' : 'secondary'}
          requiresConnection
          onPress={() => navigation.navigate('StudentApplication')}
        />
      ) : (
        <Button
          label={t(isIssued ? 'student.viewId' : 'student.viewApplication')}
          variant="secondary"
          onPress={() => navigation.navigate('StudentId')}
        />
      )}
    </ProgramOption>
  );
}
