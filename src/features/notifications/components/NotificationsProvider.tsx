import type { PropsWithChildren } from 'react';
import { HeaderOverlayContext } from '../../../components';
import { useBannerState } from '../hooks/useBannerState';
import {
  PushServiceContext,
  useCreatePushService,
} from '../hooks/usePushService';
import { CelebrationProvider } from './CelebrationProvider';
import { NotificationBanner } from './NotificationBanner';
import { NotificationListener } from './NotificationListener';

/** Provides live updates, push and the notification banner to `children`. */
export function NotificationsProvider({ children }: PropsWithChildren) {
  const pushService = useCreatePushService();
  const { notification, showBanner, hideBanner } = useBannerState();
  const banner = notification && (
    <NotificationBanner
      key={notification.id}
      notification={notification}
      onOpen={hideBanner}
    />
  );

  return (
    <PushServiceContext value={pushService}>
      <CelebrationProvider>
        <HeaderOverlayContext value={banner}>{children}</HeaderOverlayContext>
        {/* After the navigator, which must be mounted before a launching push opens its subject. */}
        <NotificationListener onAlert={showBanner} />
      </CelebrationProvider>
    </PushServiceContext>
  );
}
