import { usePrefetchSupportContact } from '../features/help';
import { NotificationsProvider } from '../features/notifications';
import { StudentIdDataLoader } from '../features/offers';
import { PriceCheckDataLoader } from '../features/price-check';
import { SplitDataLoader } from '../features/splits';
import { PendingLinkOpener } from './PendingLinkProvider';
import { VerifiedStack } from './VerifiedStack';

export function VerifiedNavigator() {
  usePrefetchSupportContact();
  return (
    <NotificationsProvider>
      <PriceCheckDataLoader />
      <SplitDataLoader />
      <StudentIdDataLoader />
      <VerifiedStack />
      <PendingLinkOpener />
    </NotificationsProvider>
  );
}
