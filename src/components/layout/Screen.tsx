import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme';
import { ToastRow } from '../overlays/ToastRow';
import { ConnectionBanner } from '../states/ConnectionBanner';
import type { RefreshableQuery } from '../states/ConnectionBanner';
import { FormScrollView } from './FormScrollView';
import type { FormScrollProps } from './FormScrollView';
import { KeyboardAvoider } from './KeyboardAvoider';
import { ScreenHeader } from './ScreenHeader';
import type { ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

export interface ScreenProps
  extends PropsWithChildren, ScreenHeaderProps, FormScrollProps {
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Pinned to the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
  /** The screen's main query. It enables pull to refresh, and gives the "Last updated" time. */
  query?: RefreshableQuery;
  /** False when the content scrolls by itself, as a PagedList does. */
  isScrollable?: boolean;
}

export function Screen({
  header,
  footer,
  query,
  isScrollable = true,
  submitCount,
  children,
  ...headerProps
}: ScreenProps) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[tw`flex-1 bg-background`, safeAreaPadding]}>
      <KeyboardAvoider style={tw`flex-1`}>
        {header ?? <ScreenHeader {...headerProps} />}
        <ConnectionBanner query={query} />
        {isScrollable ? (
          <FormScrollView
            submitCount={submitCount}
            refreshControl={query && refreshControl}
            contentContainerStyle={tw`grow gap-3 px-5 pb-5`}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={tw`flex-1 gap-3 px-5`}>{children}</View>
        )}
        <ToastRow />
        {footer && <View style={tw`gap-2.5 px-5 pb-4 pt-2`}>{footer}</View>}
      </KeyboardAvoider>
    </View>
  );
}
