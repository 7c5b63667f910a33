import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useAnnouncement } from '../../../hooks';
import { useBiometry } from '../hooks/useBiometry';
import { useKeyStatus } from '../hooks/useEnrolment';

const NOTICE_COLORS = { invalidated: 'warning', outdated: 'accent' } as const;

/** Explains why the password is needed, if the biometric key is invalidated or outdated. */
export function KeyStatusNotice() {
  const { t } = useTranslation('biometrics');
  const { name } = useBiometry();
  const keyStatus = useKeyStatus();
  const isExplained = keyStatus === 'invalidated' || keyStatus === 'outdated';
  useAnnouncement(isExplained ? t(`${keyStatus}.title`, { name }) : undefined);

  return isExplained ? (
    <Notice
      color={NOTICE_COLORS[keyStatus]}
      title={t(`${keyStatus}.title`, { name })}
      message={t(`${keyStatus}.message`, { name })}
    />
  ) : null;
}
