import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, LargeAmount, Pill, Surface } from '../../../components';
import { tw } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { getOverspend } from '../tripBudget';
import type { TripDetail } from '../types';
import { TripFlags } from './TripFlags';

interface WrapUpSummaryProps {
  trip: TripDetail;
}

export function WrapUpSummary({ trip }: WrapUpSummaryProps) {
  const { t } = useTranslation('trips');
  const isOverBudget = getOverspend(trip) !== null;

  return (
    <Surface style={tw`items-center p-5`}>
      <TripFlags destinations={trip.destinations} size={56} />
      <AppText
        variant="paragraph"
        color="text-muted"
        style={tw`mt-3 text-center`}
      >
        {t('wrapUp.total', { name: trip.name })}
      </AppText>
      <LargeAmount amount={trip.spentAUD} currency={HOME_CURRENCY} />
      <View style={tw`mt-1 items-center gap-2 self-stretch`}>
        {trip.remainingAUD !== null && (
          <Pill
            color={isOverBudget ? 'warning' : 'accent'}
            label={t(
              isOverBudget ? 'wrapUp.overBudget' : 'wrapUp.underBudget',
              {
                amount: formatMoney(
                  Big(trip.remainingAUD).abs(),
                  HOME_CURRENCY
                ),
              }
            )}
          />
        )}
        {Big(trip.cashbackAUD).gt(0) && (
          <Pill
            color="success"
            label={t('cashback', {
              amount: formatMoney(trip.cashbackAUD, HOME_CURRENCY),
            })}
          />
        )}
      </View>
    </Surface>
  );
}
