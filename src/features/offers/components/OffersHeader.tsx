import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import { IconButton, ScreenHeader } from '../../../components';

export function OffersHeader() {
  const { t } = useTranslation('offers');
  const navigation = useNavigation();
  return (
    <ScreenHeader
      title={t('title')}
      headerVariant="tab"
      headerAction={
        <IconButton
          icon={IdCard}
          label={t('studentId')}
          onPress={() => navigation.navigate('StudentId')}
        />
      }
    />
  );
}
