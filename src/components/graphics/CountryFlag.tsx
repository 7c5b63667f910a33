import Globe from 'lucide-react-native/icons/globe';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useTheme } from '../../theme';
import { getFlagSvg } from '../../utils/countries';
import { IconBadge } from './IconBadge';

interface CountryFlagProps {
  countryCode: string;
  size?: number;
}

export function CountryFlag({ countryCode, size = 40 }: CountryFlagProps) {
  const { tw } = useTheme();
  const flagSvg = getFlagSvg(countryCode);
  if (flagSvg === undefined) {
    return <IconBadge icon={Globe} size={size} />;
  }
  return (
    <View
      aria-hidden
      style={[tw`overflow-hidden rounded-full`, { width: size, height: size }]}
    >
      <SvgXml xml={flagSvg} width={size} height={size} />
      {/* The outline separates a white flag from a light background. */}
      <View style={tw`absolute inset-0 rounded-full border border-black/10`} />
    </View>
  );
}
