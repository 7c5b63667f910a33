import { useTranslation } from 'react-i18next';
import { useAuthentication } from '../../../api';
import { Notice } from '../../../components';
import { useAnnouncement } from '../../../hooks';

/** Explains a sign-out that has a SessionEndReason. Otherwise it renders nothing. */
export function SessionEndNotice() {
  const { t } = useTranslation();
  const { sessionEndReason: reason } = useAuthentication();
  const title = reason && t(`sessionEnd.${reason}.title`);
  useAnnouncement(title);

  return (
    reason && (
      <Notice
        color="warning"
        title={title}
        message={t(`sessionEnd.${reason}.message`)}
      />
    )
  );
}
