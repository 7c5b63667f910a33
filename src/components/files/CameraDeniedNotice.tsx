import { useTranslation } from 'react-i18next';
import { PermissionNotice } from '../states/PermissionNotice';

export function CameraDeniedNotice() {
  const { t } = useTranslation();
  return (
    <PermissionNotice
      title={t('files.cameraDenied.title')}
      message={t('files.cameraDenied.message')}
    />
  );
}
