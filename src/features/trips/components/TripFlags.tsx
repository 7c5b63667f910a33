import { View } from 'react-native';
import { CountryFlag } from '../../../components';
import { useTheme } from '../../../theme';

const OVERLAPPING_FLAG_SCALE = 0.7;

interface TripFlagsProps {
  destinations: readonly { country: string }[];
  size?: number;
}

/** The flag of the first destination, overlapped by that of the second. */
export function TripFlags({
  destinations: [first, second],
  size = 40,
}: TripFlagsProps) {
  const { tw } = useTheme();
  if (first === undefined) {
    return null;
  }
  if (second === undefined) {
    return <CountryFlag countryCode={first.country} size={size} />;
  }
  const flagSize = Math.round(size * OVERLAPPING_FLAG_SCALE);
  return (
    <View style={{ width: size, height: size }}>
      <CountryFlag countryCode={first.country} size={flagSize} />
      <View
        style={tw`absolute -bottom-0.5 -right-0.5 rounded-full bg-surface p-0.5`}
      >
        <CountryFlag countryCode={second.country} size={flagSize} />
      </View>
    </View>
  );
}
