import { ExpenseSenderProvider, usePrefetchGroups } from '../features/groups';
import { usePrefetchSupportContact } from '../features/help';
import { NotificationsProvider } from '../features/notifications';
import {
  usePrefetchStudentId,
  useStudentTimeZoneReport,
} from '../features/offers';
import { usePrefetchPriceCheck } from '../features/price-check';
import { usePrefetchSplits } from '../features/splits';
import { PendingLinkOpener } from './PendingLinkProvider';
import { VerifiedStack } from './VerifiedStack';

export function VerifiedNavigator() {
  usePrefetchGroups();
  usePrefetchPriceCheck();
  usePrefetchSplits();
  usePrefetchStudentId();
  usePrefetchSupportContact();
  useStudentTimeZoneReport();
  return (
    <NotificationsProvider>
      <ExpenseSenderProvider>
        <VerifiedStack />
      </ExpenseSenderProvider>
      <PendingLinkOpener />
    </NotificationsProvider>
  );
}
