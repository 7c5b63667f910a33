import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../../api';
import {
  AppText,
  LargeAmount,
  ListRow,
  Surface,
  TextButton,
} from '../../../components';
import { tw } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { RateAgeCaption } from '../../wallets';
import type { RateQueryState } from '../../wallets';
import { getTripHeadline } from '../tripBudget';
import { formatTripSchedule } from '../tripLabels';
import type { TripDetail } from '../types';
import { BudgetProgress } from './BudgetProgress';
import { TripFlags } from './TripFlags';

interface TripSummaryPanelProps {
  trip: TripDetail;
  query: RateQueryState;
}

export function TripSummaryPanel({ trip, query }: TripSummaryPanelProps) {
  const { t } = useTranslation(['trips', 'wallets']);
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { kind, amountAUD, rateFreshness, ...amountProps } =
    getTripHeadline(trip);

  return (
    <Surface style={tw`py-1.5`}>
      <ListRow
        title={trip.name}
        subtitle={formatTripSchedule(trip)}
        leading={<TripFlags destinations={trip.destinations} size={44} />}
      />
      <View style={tw`mt-2 flex-row flex-wrap justify-between gap-x-3`}>
        <AppText variant="caption" color="text-muted">
          {t(`headlines.${kind}`)}
        </AppText>
        {amountAUD !== undefined && (
          <AppText variant="badge">
            {t('wallets:approximately', {
              amount: formatMoney(amountAUD, HOME_CURRENCY),
            })}
          </AppText>
        )}
      </View>
      <LargeAmount {...amountProps} align="left" />
      <RateAgeCaption
        values={[{ rateFreshness }]}
        query={query}
        style={tw`pb-2`}
      />
      <BudgetProgress trip={trip} />
      {trip.budgetAUD === null && trip.state !== 'ended' && (
        <View style={tw`self-start`}>
          <TextButton
            label={t('budget.add')}
            isDisabled={isOffline}
            onPress={() => navigation.navigate('TripForm', { trip })}
          />
        </View>
      )}
    </Surface>
  );
}
