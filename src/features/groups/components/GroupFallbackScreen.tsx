import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryContent, Screen } from '../../../components';
import { useGroupOverview } from '../hooks/useGroupQueries';
import { InvitationCard } from './InvitationCard';

interface GroupFallbackScreenProps {
  groupId: string;
}

/** Replaces a screen of a group that has not loaded, or of which the user is not a member. */
export function GroupFallbackScreen({ groupId }: GroupFallbackScreenProps) {
  const { t } = useTranslation('groups');
  const overviewQuery = useGroupOverview();
  const invitation = overviewQuery.data?.invitations.find(
    (candidate) => candidate.groupId === groupId
  );
  return (
    <Screen query={overviewQuery}>
      <QueryContent query={overviewQuery}>
        {() =>
          invitation ? (
            <InvitationCard invitation={invitation} />
          ) : (
            <EmptyState
              icon={Users}
              title={t('noAccess.title')}
              message={t('noAccess.message')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
