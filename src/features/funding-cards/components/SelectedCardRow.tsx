import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  IconBadge,
  ListRow,
  RowGroup,
  SkeletonRows,
  TextButton,
} from '../../../components';
import { formatMaskedNumber, getBrandName } from '../cardLabels';
import { useFundingCards } from '../hooks/useFundingCards';
import type { FundingCard } from '../hooks/useFundingCards';
import { FundingCardBadge } from './FundingCardBadge';

interface SelectedCardRowProps {
  card: FundingCard | undefined;
  isDisabled: boolean;
  onChangePress: () => void;
  onAddPress: () => void;
}

/** Is a single row in every state, so that the controls below it stay on screen. */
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
      return (
        <ListRow
          title={t('unavailable')}
          leading={<IconBadge icon={CloudOff} color="warning" />}
          trailing={
            <TextButton
              label={t('common:actions.retry')}
              onPress={cardsQuery.refetch}
            />
          }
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
        subtitle={formatMaskedNumber(card)}
        leading={<FundingCardBadge card={card} />}
        trailing={
          <AppText variant="label" color="accent">
            {t('common:actions.change')}
          </AppText>
        }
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
