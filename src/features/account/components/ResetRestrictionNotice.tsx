import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { formatRecentTime } from '../../../utils/dates';
import { formatDollars } from '../../../utils/money';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useRestrictionEnd } from '../hooks/useRestrictionEnd';

const TITLE_KEYS = {
  closure: 'pausedTitle',
  contactChange: 'pausedTitle',
  delivery: 'deliveryTitle',
  emergencyCode: 'pausedTitle',
  load: 'cappedTitle',
  phoneWallet: 'pausedTitle',
  pinChange: 'pausedTitle',
  spending: 'cappedTitle',
} as const;

interface ResetRestrictionNoticeProps {
  restrictedAction: keyof typeof TITLE_KEYS;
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
  return (
    <Notice
      color="warning"
      title={t(TITLE_KEYS[restrictedAction], {
        time: formatRecentTime(restrictionEnd),
      })}
      message={t(restrictedAction, { cap: formatDollars(restrictionCapAUD) })}
    />
  );
}
