import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button, OptionSheet } from '../../../components';
import { getBrandName, getCardSubtitle } from '../cardLabels';
import type { CardSelection } from '../hooks/useCardSelection';
import { FundingCardBadge } from './FundingCardBadge';
import { SelectedCardRow } from './SelectedCardRow';

interface FundingCardPickerProps {
  selection: CardSelection;
  isDisabled: boolean;
  onSelect: (cardId: string) => void;
}

/** Shows the selected card and a sheet to change it, or an add button if there is no card. */
export function FundingCardPicker({
  selection: { cards = [], card: selectedCard, cardSheet, paymentSheet },
  isDisabled,
  onSelect,
}: FundingCardPickerProps) {
  const { t } = useTranslation(['fundingCards', 'common']);

  function handleAddPress(): void {
    cardSheet.close();
    paymentSheet.open();
  }

  return (
    <>
      <SelectedCardRow
        card={selectedCard}
        isDisabled={isDisabled}
        onChangePress={cardSheet.open}
        onAddPress={paymentSheet.open}
      />
      <OptionSheet
        isVisible={cardSheet.isOpen}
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
        onClose={cardSheet.close}
      />
    </>
  );
}
