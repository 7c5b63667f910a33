import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { useOfferCounts } from '../hooks/useOffers';
import { useCurrentStudentId } from '../hooks/useStudentIdStatus';
import { describeOfferCount } from '../offerCount';
import { ProgramOption } from './ProgramOption';
import { StudentCardButton } from './StudentCardButton';
import { StudentIdStatePill } from './StudentIdStatePill';

interface StudentOptionProps {
  /** Whether applying is the screen's main action. */
  isPrimary: boolean;
}

export function StudentOption({ isPrimary }: StudentOptionProps) {
  const { t } = useTranslation('cardProgram');
  const offerCount = useOfferCounts()?.studentCount;
  const state = useCurrentStudentId()?.state;

  return (
    <ProgramOption
      icon={GraduationCap}
      color="accommodation"
      name={t('student.name')}
      eligibility={t('student.eligibility')}
      benefits={[
        t('student.flights'),
        describeOfferCount(offerCount),
        t('student.id'),
      ]}
      statusPill={state && <StudentIdStatePill state={state} />}
    >
      <StudentCardButton isPrimary={isPrimary} />
    </ProgramOption>
  );
}
