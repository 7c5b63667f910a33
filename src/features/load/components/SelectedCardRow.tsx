import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import {
  IconBadge,
  ListRow,
  RetryRow,
  RowAction,
  RowGroup,
  SkeletonRows,
} from '../../../components';
import { getBrandName, getCardSubtitle } from '../cardLabels';
import { useFundingCards } from '../hooks/useFundingCards';
import type { FundingCard } from '../hooks/useFundingCards';
import { FundingCardBadge } from './FundingCardBadge';

interface SelectedCardRowProps {
  card: FundingCard | undefined;
  isDisabled: boolean;
  onChangePress: () => void;
  onAddPress: () => void;
}

/** Renders one row while loading, failed, empty or loaded, so that the keypad stays on screen. */
export function SelectedCardRow({
  card,
  isDisabled,
  onChangePress,
  onAddPress,
}: SelectedCardRowProps) {
  const { t } = useTranslation(['fundingCards', 'common']);
  const cardsQuery = useFundingCards();

  function renderRow() {
    if (cardsQuery.isLoadingError) {
      return <RetryRow title={t('unavailable')} onRetry={cardsQuery.refetch} />;
    }
    if (card === undefined && cardsQuery.data?.length) {
      return (
        <ListRow
          title={t('choose')}
          subtitle={t('allDeclined', { count: cardsQuery.data.length })}
          leading={<IconBadge icon={CreditCard} color="warning" />}
          isDisabled={isDisabled}
          onPress={onChangePress}
        />
      );
    }
    if (card === undefined) {
      return (
        <ListRow
          title={t('add')}
          subtitle={t('acceptedBrands')}
          leading={<IconBadge icon={Plus} />}
          isDisabled={isDisabled}
          onPress={onAddPress}
        />
      );
    }
    return (
      <ListRow
        title={getBrandName(card)}
        subtitle={getCardSubtitle(card)}
        subtitleColor={card.isDeclined ? 'warning' : undefined}
        leading={<FundingCardBadge card={card} />}
        trailing={<RowAction label={t('common:actions.change')} />}
        isDisabled={isDisabled}
        onPress={onChangePress}
      />
    );
  }

  return cardsQuery.isPending ? (
    <SkeletonRows rowCount={1} />
  ) : (
    <RowGroup>{renderRow()}</RowGroup>
  );
}
