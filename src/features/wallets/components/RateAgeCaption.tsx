import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOffline } from '../../../api';
import { AppText } from '../../../components';
import { useHasPassed } from '../../../hooks';
import { useTheme } from '../../../theme';
import { useRateAge } from '../hooks/useRateAge';
import type { RateFreshness } from '../hooks/useRateAge';

/** A stored response is usually refetched within this time, and the caption would only flash. */
const REFETCH_GRACE_PERIOD_MS = 1000;

export interface RateQueryState {
  dataUpdatedAt: number;
  isFetching: boolean;
}

interface RateAgeCaptionProps {
  /** The displayed values. One that needed no rate has no `rateFreshness`. */
  values: readonly { rateFreshness?: RateFreshness | null }[];
  /** The query that returned `values`. */
  query: RateQueryState;
  style?: StyleProp<ViewStyle>;
}

/** Appears if a rate behind `values` is stale, the market is closed or the phone is offline. */
export function RateAgeCaption({ values, query, style }: RateAgeCaptionProps) {
  const { colors, tw } = useTheme();
  const freshnessList = values.flatMap((value) => value.rateFreshness ?? []);
  const age = useRateAge(freshnessList, query.dataUpdatedAt);
  const isOffline = useIsOffline();
  const [mountedAtMs] = useState(Date.now);
  const isGracePeriodOver = useHasPassed(mountedAtMs + REFETCH_GRACE_PERIOD_MS);

  const isAwaitingRefetch = query.isFetching && !isGracePeriodOver;
  const isVisible =
    isOffline || age.isMarketClosed || (age.isStale && !isAwaitingRefetch);
  if (freshnessList.length === 0 || !isVisible) {
    return null;
  }

  const color = age.isStale ? 'warning' : 'text-muted';
  return (
    <View style={[tw`flex-row items-center gap-1.5`, style]}>
      <Clock size={14} color={colors[color]} />
      <AppText variant="caption" color={color} style={tw`shrink`}>
        {age.label}
      </AppText>
    </View>
  );
}
