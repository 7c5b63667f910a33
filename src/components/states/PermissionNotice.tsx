import { useTranslation } from 'react-i18next';
import { useServices } from '../../services';
import { Notice } from './Notice';

interface PermissionNoticeProps {
  title: string;
  /** What still works without the permission. */
  message: string;
}

export function PermissionNotice({ title, message }: PermissionNoticeProps) {
  const { t } = useTranslation();
  const { permissionRequester } = useServices();
  return (
    <Notice
      color="warning"
      title={title}
      message={message}
      action={{
        label: t('actions.openSettings'),
        onPress: () => permissionRequester.openSettings(),
      }}
    />
  );
}
