import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../../api';
import { AppText, Surface, TextButton } from '../../../components';
import { useTheme } from '../../../theme';
import { formatRate } from '../../../utils/money';
import { useRateHistory } from '../hooks/useRateHistory';
import type { CurrencyPair } from '../types';
import { RateChart } from './RateChart';

interface RateChartPanelProps extends CurrencyPair {
  /** Disables the link to a new rate target. */
  isDisabled?: boolean;
}

export function RateChartPanel({
  isDisabled = false,
  ...pair
}: RateChartPanelProps) {
  const { t } = useTranslation('rates');
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { data: history, isLoadingError } = useRateHistory(pair);

  // RateChart stays mounted in every state, because a new mount would refetch a failed query.
  return (
    <Surface style={isLoadingError ? tw`py-1.5` : tw`pb-1`}>
      <RateChart {...pair} />
      {!isLoadingError && (
        <View
          style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}
        >
          <AppText variant="caption" color="text-muted" style={tw`shrink`}>
            {history &&
              formatRate(
                history.currentRate,
                pair.fromCurrency,
                pair.toCurrency
              )}
          </AppText>
          <TextButton
            label={t('setTarget')}
            isDisabled={isDisabled || isOffline}
            onPress={() => navigation.navigate('CreateRateTarget', pair)}
          />
        </View>
      )}
    </Surface>
  );
}
