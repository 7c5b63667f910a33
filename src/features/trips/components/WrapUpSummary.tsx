import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  BrandPanel,
  LargeAmount,
  Touchable,
} from '../../../components';
import { useToast } from '../../../hooks';
import { useServices } from '../../../services';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatDollars } from '../../../utils/money';
import { formatTripHeading } from '../tripLabels';
import {
  buildSummaryMessage,
  getSummaryPhase,
  listSummaryFigures,
} from '../tripSummary';
import type { TripDetail } from '../types';
import { CategoryBar } from './CategoryBar';
import { TripFlags } from './TripFlags';

interface WrapUpSummaryProps {
  trip: TripDetail;
}

export function WrapUpSummary({ trip }: WrapUpSummaryProps) {
  const { t } = useTranslation('tripProgress', { keyPrefix: 'summary' });
  const { colors, tw } = useTheme();
  const { textSharer } = useServices();
  const { showErrorToast } = useToast();

  return (
    <BrandPanel style={tw`pt-3`}>
      {/* Small white text needs this for its contrast on the gradient's light corner. */}
      <View style={tw`absolute inset-0 bg-black opacity-20`} />
      <View style={tw`flex-row items-center gap-3`}>
        <TripFlags destinations={trip.destinations} size={32} />
        <AppText style={tw`flex-1`}>{formatTripHeading(trip)}</AppText>
        <Touchable
          aria-label={t('share')}
          onPress={() =>
            textSharer
              .shareText(buildSummaryMessage(trip))
              .catch(showErrorToast)
          }
          style={tw`-mr-3 size-11 items-center justify-center`}
        >
          <Share size={22} color={colors.white} />
        </Touchable>
      </View>
      <AppText variant="caption" style={tw`mt-2`}>
        {t(`totals.${getSummaryPhase(trip)}`)}
      </AppText>
      <LargeAmount
        amount={trip.spentAUD}
        currency={HOME_CURRENCY}
        minorColor="white"
        align="left"
      />
      {trip.categories.length > 0 && (
        <CategoryBar categories={trip.categories} />
      )}
      <View style={tw`mt-2 flex-row flex-wrap justify-between gap-x-3 gap-y-2`}>
        {listSummaryFigures(trip).map(({ name, amountAUD }) => (
          <View key={name} accessible>
            <AppText variant="section">{formatDollars(amountAUD)}</AppText>
            <AppText variant="caption">{t(`figures.${name}`)}</AppText>
          </View>
        ))}
      </View>
    </BrandPanel>
  );
}
