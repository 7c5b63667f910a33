import type { StyleProp, ViewStyle } from 'react-native';
import { RateAgeCaption } from '../../wallets';
import { useRateHistory } from '../hooks/useRateHistory';
import type { CurrencyPair } from '../types';

interface PairRateAgeCaptionProps {
  pair: CurrencyPair;
  style?: StyleProp<ViewStyle>;
}

export function PairRateAgeCaption({ pair, style }: PairRateAgeCaptionProps) {
  const query = useRateHistory(pair);
  return (
    query.data && (
      <RateAgeCaption values={[query.data]} query={query} style={style} />
    )
  );
}
