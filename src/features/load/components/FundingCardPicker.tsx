import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, OptionSheet } from '../../../components';
import { useDisclosure } from '../../../hooks';
import { formatMaskedNumber, getBrandName } from '../cardLabels';
import type { FundingCard } from '../hooks/useFundingCards';
import { FundingCardBadge } from './FundingCardBadge';
import { SelectedCardRow } from './SelectedCardRow';

interface FundingCardPickerProps {
  cards: readonly FundingCard[];
  selectedCard: FundingCard | undefined;
  isDisabled: boolean;
  onSelect: (cardId: string) => void;
  /** Called after the picker's sheet has closed, because iOS presents one modal at a time. */
  onAddCard: () => void;
}

/** Shows `selectedCard` and a sheet to change it, or an add button if `cards` is empty. */
export function FundingCardPicker({
  cards,
  selectedCard,
  isDisabled,
  onSelect,
  onAddCard,
}: FundingCardPickerProps) {
  const { t } = useTranslation(['fundingCards', 'common']);
  const sheet = useDisclosure();
  const isAddRequested = useRef(false);

  function handleAddPress(): void {
    isAddRequested.current = true;
    sheet.close();
  }

  function handleHidden(): void {
    if (isAddRequested.current) {
      isAddRequested.current = false;
      onAddCard();
    }
  }

  return (
    <>
      <SelectedCardRow
        card={selectedCard}
        isDisabled={isDisabled}
        onChangePress={sheet.open}
        onAddPress={onAddCard}
      />
      <OptionSheet
        isVisible={sheet.isOpen}
        title={t('pickerTitle')}
        options={cards.map((card) => ({
          value: card.id,
          label: getBrandName(card),
          description: formatMaskedNumber(card),
          leading: <FundingCardBadge card={card} />,
        }))}
        selectedValue={selectedCard?.id}
        footer={
          <Button
            label={t('add')}
            variant="secondary"
            icon={Plus}
            requiresConnection
            onPress={handleAddPress}
          />
        }
        onSelect={onSelect}
        onClose={sheet.close}
        onHidden={handleHidden}
      />
    </>
  );
}
