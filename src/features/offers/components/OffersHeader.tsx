import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import { IconButton, ScreenHeader } from '../../../components';

interface OffersHeaderProps {
  /** Whether the user's card includes offers. */
  hasOffers?: boolean;
}

export function OffersHeader({ hasOffers = false }: OffersHeaderProps) {
  const { t } = useTranslation('offers');
  const navigation = useNavigation();
  return (
    <ScreenHeader
      title={t('title')}
      headerVariant="tab"
      headerAction={
        <>
          {hasOffers && (
            <IconButton
              icon={Bookmark}
              label={t('mine.title')}
              onPress={() => navigation.navigate('MyOffers')}
            />
          )}
          <IconButton
            icon={IdCard}
            label={t('studentId')}
            onPress={() => navigation.navigate('StudentId')}
          />
        </>
      }
    />
  );
}
