import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { useCurrentStudentId } from '../hooks/useStudentIdStatus';
import { ProgramOption } from './ProgramOption';
import { StudentCardButton } from './StudentCardButton';
import { StudentIdStatePill } from './StudentIdStatePill';

interface StudentOptionProps {
  /** Whether applying is the screen's main action. */
  isPrimary: boolean;
}

export function StudentOption({ isPrimary }: StudentOptionProps) {
  const { t } = useTranslation('cardProgram');
  const state = useCurrentStudentId()?.state;

  return (
    <ProgramOption
      icon={GraduationCap}
      color="accommodation"
      name={t('student.name')}
      eligibility={t('student.eligibility')}
      benefits={[t('student.flights'), t('student.offers'), t('student.id')]}
      statusPill={state && <StudentIdStatePill state={state} />}
    >
      <StudentCardButton isPrimary={isPrimary} />
    </ProgramOption>
  );
}
