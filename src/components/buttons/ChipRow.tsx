import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from '../../theme';

/** A row of chips that scrolls to the screen's edges. */
export function ChipRow({ children }: PropsWithChildren) {
  const { tw } = useTheme();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`-mx-5 shrink-0 grow-0`}
      contentContainerStyle={tw`gap-2 px-5`}
    >
      {children}
    </ScrollView>
  );
}
