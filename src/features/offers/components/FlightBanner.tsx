import { useNavigation } from '@react-navigation/native';
import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, BrandPanel, Touchable } from '../../../components';
import { useTheme } from '../../../theme';
import type { StudentFare } from '../types';

interface FlightBannerProps {
  offer: StudentFare;
}

export function FlightBanner({ offer }: FlightBannerProps) {
  const { t } = useTranslation('offers');
  const { colors, tw } = useTheme();
  const navigation = useNavigation();

  return (
    <Touchable onPress={() => navigation.navigate('OfferDetail', { offer })}>
      <BrandPanel style={tw`flex-row items-center gap-2`}>
        <View style={tw`flex-1 items-start`}>
          <AppText variant="badge">{t('flightBanner.label')}</AppText>
          <AppText variant="title">
            {t('flightBanner.title', { discountPct: offer.discountPct })}
          </AppText>
          <View style={tw`mt-3 rounded-full bg-white px-4 py-2`}>
            <AppText variant="label" color="on-accent">
              {t('flightBanner.action')}
            </AppText>
          </View>
        </View>
        <View aria-hidden style={tw`opacity-80`}>
          <Plane size={68} color={colors.white} />
        </View>
      </BrandPanel>
    </Touchable>
  );
}
