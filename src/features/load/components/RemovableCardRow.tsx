import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { ConfirmSheet, IconButton, ListRow } from '../../../components';
import { useDisclosure } from '../../../hooks';
import {
  describeFundingCard,
  getBrandName,
  getCardSubtitle,
} from '../cardLabels';
import type { FundingCard } from '../hooks/useFundingCards';
import { useRemoveFundingCard } from '../hooks/useFundingCards';
import { FundingCardBadge } from './FundingCardBadge';

interface RemovableCardRowProps {
  card: FundingCard;
}

export function RemovableCardRow({ card }: RemovableCardRowProps) {
  const { t } = useTranslation('fundingCards');
  const isOffline = useIsOffline();
  const confirmation = useDisclosure();
  const removal = useRemoveFundingCard();
  const brandName = getBrandName(card);

  return (
    <>
      <ListRow
        title={brandName}
        subtitle={getCardSubtitle(card)}
        leading={<FundingCardBadge card={card} />}
        trailing={
          <IconButton
            variant="plain"
            icon={Trash}
            label={t('removal.button', { brandName, last4: card.last4 })}
            isDisabled={isOffline || removal.isPending}
            onPress={confirmation.open}
          />
        }
      />
      <ConfirmSheet
        isVisible={confirmation.isOpen}
        title={t('removal.title')}
        message={t('removal.message', { card: describeFundingCard(card) })}
        confirmLabel={t('removal.confirm')}
        isDestructive
        onConfirm={() => removal.mutate(card.id)}
        onClose={confirmation.close}
      />
    </>
  );
}
