import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { STATE_COLORS } from '../stateColors';
import type { StudentId } from '../types';

interface StudentIdNoticeProps {
  studentId: StudentId;
  /** Whether `studentId` would replace an ID that is still valid. */
  isRenewal?: boolean;
}

/** Says why an ID cannot be used. Renders nothing for an approved one. */
export function StudentIdNotice({
  studentId: { state, rejectionReason },
  isRenewal = false,
}: StudentIdNoticeProps) {
  const { t } = useTranslation('studentId');
  if (state === 'approved') {
    return null;
  }

  const keyPrefix =
    isRenewal && state !== 'revoked' ? (`renewal.${state}` as const) : state;
  return (
    <Notice
      color={STATE_COLORS[state]}
      title={t(`${keyPrefix}.title`)}
      message={rejectionReason ?? t(`${keyPrefix}.message`)}
    />
  );
}
