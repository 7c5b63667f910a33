import { createContext, useContext } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';

/** What every header currently shows over its title, such as a notification banner. */
export const HeaderOverlayContext = createContext<ReactNode>(null);

/** The space between a header's buttons. It contains no control, so an overlay may cover it. */
export function HeaderTitleSlot({ children }: PropsWithChildren) {
  const { tw } = useTheme();
  const overlay = useContext(HeaderOverlayContext);
  return (
    <View style={tw`flex-1 justify-center self-stretch`}>
      {children}
      {overlay && (
        <View style={tw`absolute inset-0 justify-center`}>{overlay}</View>
      )}
    </View>
  );
}
