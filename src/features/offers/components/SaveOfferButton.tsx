import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { IconButton } from '../../../components';
import { useToast } from '../../../hooks';
import { useSetOfferSaved } from '../hooks/useOffer';
import { useMyOffers } from '../hooks/useStoredOffers';

interface SaveOfferButtonProps {
  offerId: string;
}

export function SaveOfferButton({ offerId }: SaveOfferButtonProps) {
  const { t } = useTranslation('offers', { keyPrefix: 'saving' });
  const { showToast, showErrorToast } = useToast();
  const isOffline = useIsOffline();
  const savedOffers = useMyOffers().data?.saved;
  const setOfferSaved = useSetOfferSaved(offerId);
  const isSaved = savedOffers?.some(({ id }) => id === offerId);

  function handlePress(): void {
    setOfferSaved
      .mutateAsync(!isSaved, {
        onSuccess: () => showToast(t(isSaved ? 'removed' : 'saved')),
      })
      .catch(showErrorToast);
  }

  return (
    <IconButton
      icon={isSaved ? BookmarkCheck : Bookmark}
      label={t(isSaved ? 'remove' : 'save')}
      variant={isSaved ? 'selected' : 'filled'}
      isDisabled={isOffline || isSaved === undefined || setOfferSaved.isPending}
      onPress={handlePress}
    />
  );
}
