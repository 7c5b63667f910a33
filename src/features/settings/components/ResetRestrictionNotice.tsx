import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { formatRecentTime } from '../../../utils/dates';
import { useCurrentUser } from '../../account';

interface ResetRestrictionNoticeProps {
  restrictedAction: 'closure' | 'contactChange' | 'emergencyCode';
}

/** Says until when a password reset restricts the account. Renders nothing if it does not. */
export function ResetRestrictionNotice({
  restrictedAction,
}: ResetRestrictionNoticeProps) {
  const { t } = useTranslation('security');
  const { restrictedUntil } = useCurrentUser();
  if (restrictedUntil === null) {
    return null;
  }
  return (
    <Notice
      color="warning"
      title={t('restriction.title', {
        time: formatRecentTime(restrictedUntil),
      })}
      message={t(`restriction.${restrictedAction}`)}
    />
  );
}
