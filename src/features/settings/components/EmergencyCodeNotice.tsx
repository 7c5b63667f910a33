import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { Notice } from '../../../components';
import { formatShortDate } from '../../../utils/dates';
import { ResetRestrictionNotice } from '../../account';

interface EmergencyCodeNoticeProps {
  status: Schemas['EmergencyCodeStatus'];
}

/** Describes the user's latest code. Renders nothing if none was issued. */
export function EmergencyCodeNotice({
  status: { state, issuedAt, usedAt, pageUrl },
}: EmergencyCodeNoticeProps) {
  const { t } = useTranslation('security');
  if (state === 'unconfirmed') {
    return (
      <Notice
        color="warning"
        title={t('emergencyCode.unconfirmedTitle')}
        message={t('emergencyCode.unconfirmedMessage')}
      />
    );
  }
  if (issuedAt === null) {
    return null;
  }
  if (usedAt !== null) {
    return (
      <Notice
        color="warning"
        title={t('emergencyCode.usedTitle')}
        message={t('emergencyCode.usedMessage', {
          date: formatShortDate(usedAt),
        })}
      />
    );
  }
  return (
    <>
      <Notice
        color="success"
        title={t('emergencyCode.activeTitle')}
        message={t('emergencyCode.activeMessage', {
          date: formatShortDate(issuedAt),
          pageUrl,
        })}
      />
      <ResetRestrictionNotice restrictedAction="emergencyCode" />
    </>
  );
}
