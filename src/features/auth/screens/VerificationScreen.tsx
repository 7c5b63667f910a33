import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import {
  BrandHeader,
  Button,
  IconBadge,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  Section,
  StatusMessage,
} from '../../../components';
import { useAnnouncement } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import {
  SignOutButton,
  useCurrentUser,
  useCurrentUserQuery,
} from '../../account';
import { MessageRows, SupportContactRows } from '../../help';
import { VerificationSteps } from '../components/VerificationSteps';
import { useVerificationStatus } from '../hooks/useVerificationStatus';

const POLL_INTERVAL_MS = 1_500;

const STATUS_BADGES = {
  pending: { icon: UserRoundSearch, color: 'accent' },
  delayed: { icon: Hourglass, color: 'warning' },
  inReview: { icon: Hourglass, color: 'warning' },
  correctable: { icon: ShieldAlert, color: 'danger' },
  rejected: { icon: ShieldAlert, color: 'danger' },
} as const;

/** Polls only in a check's first minute. A later outcome arrives as a live event. */
export function VerificationScreen({
  navigation,
}: StackScreenProps<'Verification'>) {
  const { t } = useTranslation('onboarding', { keyPrefix: 'verification' });
  const { email, kycReviewReason, remainingResubmissionCount } =
    useCurrentUser();
  const status = useVerificationStatus();
  const userQuery = useCurrentUserQuery(
    status === 'pending' ? POLL_INTERVAL_MS : undefined
  );
  const title = t(`${status}.title`);
  useAnnouncement(title);

  return (
    <Screen
      header={<BrandHeader />}
      query={userQuery}
      footer={
        <>
          {status === 'correctable' && (
            <Button
              label={t('correctDetails')}
              onPress={() => navigation.navigate('SignUpDetails')}
            />
          )}
          <SignOutButton />
        </>
      }
    >
      <StatusMessage
        {...STATUS_BADGES[status]}
        title={title}
        message={t(`${status}.message`, {
          email,
          count: remainingResubmissionCount,
        })}
      />
      {kycReviewReason === 'duplicate_identity' && (
        <Notice title={t('duplicate.title')} message={t('duplicate.message')} />
      )}
      {status === 'pending' ? (
        <VerificationSteps />
      ) : (
        <>
          <Section title={t('contactSupport')}>
            <MessageRows topic="identity" />
            <SupportContactRows />
          </Section>
          <RowGroup>
            <ListRow
              title={t('closeAccount')}
              titleColor="danger"
              leading={<IconBadge icon={UserX} color="danger" />}
              onPress={() => navigation.navigate('CloseUnverifiedAccount')}
            />
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
