import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useCurrentStudentId } from '../hooks/useStudentIdStatus';

interface StudentCardButtonProps {
  /** Whether applying is the screen's main action. */
  isPrimary: boolean;
}

/** Starts a first application, else opens the user's application or ID. */
export function StudentCardButton({ isPrimary }: StudentCardButtonProps) {
  const { t } = useTranslation('cardProgram');
  const navigation = useNavigation();
  const state = useCurrentStudentId()?.state;

  if (state === undefined) {
    return (
      <Button
        label={t('student.apply')}
        variant={isPrimary ? 'primary' : 'secondary'}
        requiresConnection
        onPress={() => navigation.navigate('StudentApplication')}
      />
    );
  }
  const isIssued = state === 'approved' || state === 'expired';
  return (
    <Button
      label={t(isIssued ? 'student.viewId' : 'student.viewApplication')}
      variant="secondary"
      onPress={() => navigation.navigate('StudentId')}
    />
  );
}
