import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import {
  AppText,
  IconButton,
  ProgressBar,
  Surface,
  Touchable,
} from '../../../components';
import { useIsLargeText } from '../../../hooks';
import { fonts, useTheme } from '../../../theme';
import { formatMoney, formatSpokenMoney } from '../../../utils/money';
import { RateAgeCaption } from '../../wallets';
import { useUnexpiredTrip } from '../hooks/useUnexpiredTrip';
import type { TripQueryState } from '../hooks/useUnexpiredTrip';
import { listPaceWarnings } from '../paceLabels';
import { getTripHeadline, getUsedFraction } from '../tripBudget';
import { formatTripHeading } from '../tripLabels';
import type { TripDetail } from '../types';
import { TripFlags } from './TripFlags';

// On a narrower screen, the amount needs the flags' space.
const MIN_WIDTH_WITH_FLAGS = 360;

interface TodayPanelProps {
  fetchedTrip: TripDetail;
  query: TripQueryState;
}

/** An active trip on Home. */
export function TodayPanel({ fetchedTrip, query }: TodayPanelProps) {
  const { t } = useTranslation('tripProgress', { keyPrefix: 'today' });
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const hasFlags = useWindowDimensions().width >= MIN_WIDTH_WITH_FLAGS;
  const trip = useUnexpiredTrip(fetchedTrip, query);
  const headline = getTripHeadline(trip);
  const { kind, amount, currency, color } = headline;
  const warnings = listPaceWarnings(trip);
  const todayBudget = trip.pace?.todayBudget;
  const spokenHeadline = t(kind, {
    amount: formatSpokenMoney(amount, currency),
  });

  return (
    <Surface style={tw`gap-2.5 py-3.5`}>
      <View style={tw`flex-row flex-wrap items-center gap-2`}>
        <Touchable
          aria-label={`${formatTripHeading(trip)}, ${spokenHeadline}`}
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
          style={tw.style(
            'min-h-11 flex-row items-center gap-3',
            isLargeText ? 'w-full' : 'flex-1'
          )}
        >
          {hasFlags && <TripFlags destinations={trip.destinations} />}
          <View style={tw`flex-1`}>
            <AppText color={color} style={{ fontFamily: fonts.semibold }}>
              {t(kind, { amount: formatMoney(amount, currency) })}
            </AppText>
            <AppText variant="caption" color="text-muted">
              {formatTripHeading(trip)}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          variant="raised"
          icon={Calculator}
          label={t('priceCheck')}
          onPress={() => navigation.navigate('PriceCheck')}
        />
        <IconButton
          variant="raised"
          icon={ReceiptText}
          label={t('addExpense')}
          onPress={() => navigation.navigate('AddExpense')}
        />
      </View>
      {todayBudget && (
        <ProgressBar fraction={getUsedFraction(todayBudget)} color={color} />
      )}
      {warnings.length > 0 && (
        <AppText variant="caption" color="warning">
          {warnings.join('\n')}
        </AppText>
      )}
      {trip.pace === null && (
        <AppText variant="caption" color="text-muted">
          {t('outdated')}
        </AppText>
      )}
      <RateAgeCaption values={[headline]} query={query} />
    </Surface>
  );
}
