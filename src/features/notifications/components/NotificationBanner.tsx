import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Animated, View, useWindowDimensions } from 'react-native';
import { AppText, IconBadge, Touchable } from '../../../components';
import { useTheme } from '../../../theme';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { getNotificationBadge } from '../notificationBadges';
import type { Notification } from '../types';

const FADE_DURATION_MS = 180;
const MIN_WINDOW_WIDTH_FOR_ICON = 360;
// The largest scale at which two lines fit the header. The inbox has the text at any size.
const MAX_FONT_SCALE = 1.5;

interface NotificationBannerProps {
  notification: Notification;
  onOpen: () => void;
}

/** Replaces the focused screen's title, so that it neither hides nor shifts a control. */
export function NotificationBanner({
  notification,
  onOpen,
}: NotificationBannerProps) {
  const { tw } = useTheme();
  const isFocused = useIsFocused();
  const hasIcon = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICON;
  const openNotification = useOpenNotification();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [opacity]);

  function handlePress(): void {
    openNotification(notification);
    onOpen();
  }

  if (!isFocused) {
    return null;
  }
  return (
    <Animated.View
      role="status"
      style={[tw`flex-1 justify-center bg-background`, { opacity }]}
    >
      <Touchable
        role="link"
        accessibilityHint={notification.body}
        onPress={handlePress}
        style={tw`min-h-11 flex-row items-center gap-2 rounded-3xl bg-text px-3.5 py-1`}
      >
        {hasIcon && (
          <View style={tw`-ml-2 rounded-full bg-background`}>
            <IconBadge {...getNotificationBadge(notification)} size={32} />
          </View>
        )}
        <AppText
          variant="badge"
          color="background"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={tw`flex-1`}
        >
          {notification.title}
        </AppText>
      </Touchable>
    </Animated.View>
  );
}
