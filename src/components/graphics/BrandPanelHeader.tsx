import { View } from 'react-native';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Wordmark } from './Wordmark';

interface BrandPanelHeaderProps {
  label: string;
}

export function BrandPanelHeader({ label }: BrandPanelHeaderProps) {
  const { tw } = useTheme();

  return (
    <View style={tw`flex-row flex-wrap items-center justify-between`}>
      <Wordmark />
      <AppText variant="badge">{label}</AppText>
    </View>
  );
}
