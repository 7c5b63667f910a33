import { View } from 'react-native';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';

interface ScreenIntroProps {
  title: string;
  message: string;
}

export function ScreenIntro({ title, message }: ScreenIntroProps) {
  const { tw } = useTheme();

  return (
    <View style={tw`gap-1.5 pb-1 pt-2`}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="paragraph" color="text-muted">
        {message}
      </AppText>
    </View>
  );
}
