import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Touchable } from '../../../components';
import { useTheme } from '../../../theme';
import { describeExpiry } from '../offerExpiry';
import { roundToKilometres } from '../proximity';
import type { Offer } from '../types';
import { OfferImage } from './OfferImage';

interface OfferRowProps {
  offer: Offer;
  today: string;
}

export function OfferRow({ offer, today }: OfferRowProps) {
  const { t } = useTranslation('offers');
  const { colors, tw } = useTheme();
  const navigation = useNavigation();
  const expiry = describeExpiry(offer, today);

  return (
    <Touchable
      onPress={() => navigation.navigate('OfferDetail', { offer })}
      style={tw`mb-2.5 flex-row items-center gap-3 rounded-card bg-surface p-2.5`}
    >
      <OfferImage
        offer={offer}
        iconSize={32}
        style={tw`size-19 rounded-control`}
      />
      <View style={tw`flex-1 gap-0.5`}>
        <AppText variant="caption" color="text-muted" numberOfLines={2}>
          {offer.city && offer.distanceMetres === null
            ? t('partnerInCity', { partner: offer.partner, city: offer.city })
            : offer.partner}
        </AppText>
        <AppText numberOfLines={3}>{offer.title}</AppText>
        <View style={tw`flex-row flex-wrap gap-x-2`}>
          {offer.distanceMetres !== null && (
            <AppText variant="badge">
              {t('distance', {
                kilometres: roundToKilometres(offer.distanceMetres),
              })}
            </AppText>
          )}
          <AppText variant="caption" color={expiry.color}>
            {expiry.label}
          </AppText>
          {offer.isExclusive && (
            <AppText variant="badge" color="accent">
              {t('exclusive')}
            </AppText>
          )}
          {offer.usedAt !== null && (
            <AppText variant="badge" color="success">
              {t('usage.used')}
            </AppText>
          )}
        </View>
      </View>
      <ChevronRight size={18} color={colors['text-muted']} />
    </Touchable>
  );
}
