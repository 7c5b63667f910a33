import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BrandHeader,
  Screen,
  Section,
  StatusMessage,
} from '../../../components';
import { useAnnouncement, useHasPassed } from '../../../hooks';
import {
  SignOutButton,
  useCurrentUser,
  useCurrentUserQuery,
} from '../../account';
import { MessageRows, SupportContactRows } from '../../help';
import { VerificationSteps } from '../components/VerificationSteps';

const POLL_INTERVAL_MS = 1_500;
const SLOW_POLL_INTERVAL_MS = 10_000;
const EXPECTED_CHECK_DURATION_MS = 60_000;

const STATUS_BADGES = {
  pending: { icon: UserRoundSearch, color: 'accent' },
  delayed: { icon: Hourglass, color: 'warning' },
  rejected: { icon: ShieldAlert, color: 'danger' },
} as const;

/** Polls until the identity check is approved. Support can also approve a rejected one. */
export function VerificationScreen() {
  const { t } = useTranslation('onboarding');
  const { kycState } = useCurrentUser();
  const [deadlineMs] = useState(() => Date.now() + EXPECTED_CHECK_DURATION_MS);
  const pendingStatus = useHasPassed(deadlineMs) ? 'delayed' : 'pending';
  const status = kycState === 'rejected' ? 'rejected' : pendingStatus;
  const userQuery = useCurrentUserQuery(
    status === 'pending' ? POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS
  );
  const title = t(`verification.${status}.title`);
  useAnnouncement(title);

  return (
    <Screen
      header={<BrandHeader />}
      query={userQuery}
      footer={<SignOutButton />}
    >
      <StatusMessage
        {...STATUS_BADGES[status]}
        title={title}
        message={t(`verification.${status}.message`)}
      />
      {status === 'pending' ? (
        <VerificationSteps />
      ) : (
        <Section title={t('verification.contactSupport')}>
          <MessageRows topic="identity" />
          <SupportContactRows />
        </Section>
      )}
    </Screen>
  );
}
