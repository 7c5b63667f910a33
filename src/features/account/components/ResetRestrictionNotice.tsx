import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { formatRecentTime } from '../../../utils/dates';
import { formatDollars } from '../../../utils/money';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useRestrictionEnd } from '../hooks/useRestrictionEnd';

interface ResetRestrictionNoticeProps {
  restrictedAction:
    | 'closure'
    | 'contactChange'
    | 'delivery'
    | 'emergencyCode'
    | 'load'
    | 'pinChange'
    | 'spending';
}

/** Says until when a password reset restricts the account. Renders nothing if it does not. */
export function ResetRestrictionNotice({
  restrictedAction,
}: ResetRestrictionNoticeProps) {
  const { t } = useTranslation('security', { keyPrefix: 'restriction' });
  const { restrictionCapAUD } = useCurrentUser();
  const restrictionEnd = useRestrictionEnd();
  if (restrictionEnd === null) {
    return null;
  }
  const isCapped =
    restrictedAction === 'load' || restrictedAction === 'spending';
  return (
    <Notice
      color="warning"
      title={t(isCapped ? 'cappedTitle' : 'pausedTitle', {
        time: formatRecentTime(restrictionEnd),
      })}
      message={t(restrictedAction, { cap: formatDollars(restrictionCapAUD) })}
    />
  );
}
