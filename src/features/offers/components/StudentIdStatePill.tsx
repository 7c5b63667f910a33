import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components';
import { STATE_COLORS } from '../stateColors';
import type { StudentId } from '../types';

interface StudentIdStatePillProps {
  state: StudentId['state'];
}

export function StudentIdStatePill({ state }: StudentIdStatePillProps) {
  const { t } = useTranslation('studentId');
  return <Pill label={t(`states.${state}`)} color={STATE_COLORS[state]} />;
}
