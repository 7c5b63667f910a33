import Link2Off from 'lucide-react-native/icons/link-2-off';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import {
  ConfirmSheet,
  Footnote,
  IconBadge,
  ListRow,
  RowGroup,
  Section,
} from '../../../components';
import { useDisclosure, useToast } from '../../../hooks';
import { useRevokeGuestLink } from '../hooks/useGroupMutations';
import { useShareGuestLink } from '../hooks/useShareGuestLink';
import type { Group, Member } from '../types';

interface GuestLinkSectionProps {
  group: Group;
  member: Member;
}

export function GuestLinkSection({ group, member }: GuestLinkSectionProps) {
  const { t } = useTranslation('groups');
  const isOffline = useIsOffline();
  const { showToast, showErrorToast } = useToast();
  const confirmation = useDisclosure();
  const sharing = useShareGuestLink(group, member.id);
  const revocation = useRevokeGuestLink(member.id);
  const hasLink = member.linkUrl !== null;

  return (
    <Section title={t('guestLink.title')}>
      <RowGroup>
        <ListRow
          title={t(hasLink ? 'guestLink.share' : 'guestLink.create')}
          leading={<IconBadge icon={Share} />}
          isDisabled={sharing.isPending || (isOffline && !hasLink)}
          onPress={sharing.mutate}
        />
        {hasLink && (
          <ListRow
            title={t('guestLink.revoke')}
            leading={<IconBadge icon={Link2Off} />}
            isDisabled={isOffline || revocation.isPending}
            onPress={confirmation.open}
          />
        )}
      </RowGroup>
      <Footnote text={t('guestLink.hint', { name: member.name })} />
      <ConfirmSheet
        isVisible={confirmation.isOpen}
        title={t('guestLink.revokeTitle')}
        message={t('guestLink.revokeMessage')}
        confirmLabel={t('guestLink.revokeConfirm')}
        isDestructive
        onConfirm={() =>
          revocation
            .mutateAsync()
            .then(() => showToast(t('guestLink.revoked')), showErrorToast)
        }
        onClose={confirmation.close}
      />
    </Section>
  );
}
