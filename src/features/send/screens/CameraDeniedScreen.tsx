import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconBadge,
  PermissionNotice,
  Screen,
} from '../../../components';
import { MyCodeButton } from '../components/MyCodeButton';
import { Viewfinder } from '../components/Viewfinder';

interface CameraDeniedScreenProps {
  onSendToMobile: () => void;
  onRetry: () => void;
}

export function CameraDeniedScreen({
  onSendToMobile,
  onRetry,
}: CameraDeniedScreenProps) {
  const { t } = useTranslation('paymentCodes');
  return (
    <Screen
      title={t('scan.title')}
      headerVariant="close"
      headerAction={<MyCodeButton />}
      footer={
        <>
          <Button
            label={t('denied.sendInstead')}
            requiresConnection
            onPress={onSendToMobile}
          />
          <Button
            label={t('denied.retry')}
            variant="secondary"
            onPress={onRetry}
          />
        </>
      }
    >
      <Viewfinder color="border">
        <IconBadge icon={CameraOff} color="text-muted" size={72} />
      </Viewfinder>
      <PermissionNotice
        title={t('denied.title')}
        message={t('denied.message')}
      />
    </Screen>
  );
}
