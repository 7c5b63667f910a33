import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../hooks';
import { useServices } from '../../../services';
import { getMemberName } from '../memberLabels';
import type { Group } from '../types';
import { useCreateGuestLink } from './useGroupMutations';

/** Returns an empty string if the member has no link. */
function findLinkUrl({ members }: Group, memberId: string): string {
  return members.find(({ id }) => id === memberId)?.linkUrl ?? '';
}

/** Opens the system's share sheet with a guest's link, which it first creates if there is none. */
export function useShareGuestLink(group: Group, memberId: string) {
  const { t } = useTranslation('groups');
  const { textSharer } = useServices();
  const { showErrorToast } = useToast();
  const { mutateAsync: createLink } = useCreateGuestLink(memberId);
  return useMutation({
    async mutationFn() {
      const url =
        findLinkUrl(group, memberId) ||
        findLinkUrl(await createLink(), memberId);
      const name = getMemberName(group, memberId);
      await textSharer.shareText(
        t('guestLink.message', { name, groupName: group.name, url })
      );
    },
    onError: showErrorToast,
  });
}
