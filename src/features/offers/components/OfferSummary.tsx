import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Pill } from '../../../components';
import { useTheme } from '../../../theme';
import { describeExpiry } from '../offerExpiry';
import type { Offer } from '../types';
import { OfferImage } from './OfferImage';

const IMAGE_STYLE = { aspectRatio: 2.2 };

interface OfferSummaryProps {
  offer: Offer;
  today: string;
}

export function OfferSummary({ offer, today }: OfferSummaryProps) {
  const { t } = useTranslation('offers');
  const { tw } = useTheme();
  return (
    <>
      <OfferImage
        offer={offer}
        iconSize={72}
        style={[tw`w-full rounded-card`, IMAGE_STYLE]}
      />
      <View style={tw`py-1`}>
        <AppText variant="label" color="text-muted">
          {offer.partner}
        </AppText>
        <AppText role="heading" variant="title">
          {offer.title}
        </AppText>
        <View style={tw`mt-2 flex-row flex-wrap gap-2`}>
          <Pill {...describeExpiry(offer, today)} />
          {offer.isExclusive && <Pill label={t('exclusive')} color="accent" />}
        </View>
      </View>
    </>
  );
}
