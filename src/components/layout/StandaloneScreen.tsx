import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme';
import { BrandHeader } from './BrandHeader';

/** A screen that replaces the whole app. Unlike `Screen`, it needs no query cache or navigator. */
export function StandaloneScreen({ children }: PropsWithChildren) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };
  return (
    <View style={[tw`flex-1 bg-background`, safeAreaPadding]}>
      <BrandHeader />
      <ScrollView contentContainerStyle={tw`grow gap-3 px-5 pb-4`}>
        {children}
      </ScrollView>
    </View>
  );
}
