import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';

export function MyCodeButton() {
  const { t } = useTranslation('paymentCodes');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={QrCode}
      label={t('myCode.title')}
      onPress={() => navigation.navigate('MyCode')}
    />
  );
}
