import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button, OptionSheet } from '../../../components';
import type { useDisclosure } from '../../../hooks';
import { getBrandName, getCardSubtitle } from '../cardLabels';
import type { FundingCard } from '../hooks/useFundingCards';
import { FundingCardBadge } from './FundingCardBadge';
import { SelectedCardRow } from './SelectedCardRow';

interface FundingCardPickerProps {
  cards: readonly FundingCard[];
  selectedCard: FundingCard | undefined;
  sheet: ReturnType<typeof useDisclosure>;
  isDisabled: boolean;
  onSelect: (cardId: string) => void;
  onAddCard: () => void;
}

/** Shows `selectedCard` and a sheet to change it, or an add button if `cards` is empty. */
export function FundingCardPicker({
  cards,
  selectedCard,
  sheet,
  isDisabled,
  onSelect,
  onAddCard,
}: FundingCardPickerProps) {
  const { t } = useTranslation(['fundingCards', 'common']);

  function handleAddPress(): void {
    sheet.close();
    onAddCard();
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
          description: getCardSubtitle(card),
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
      />
    </>
  );
}
