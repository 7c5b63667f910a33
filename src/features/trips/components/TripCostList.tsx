import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, EmptyState, PagedList, RowGroup } from '../../../components';
import type { ItemNeighbours } from '../../../components';
import { useTheme } from '../../../theme';
import { formatRelativeDay } from '../../../utils/dates';
import { useTripCosts } from '../hooks/useTripCosts';
import type { Cost } from '../types';
import { CostRow } from './CostRow';

interface TripCostListProps {
  tripId: string;
  /** Scrolls with the list. */
  header: ReactElement;
}

/** A trip's costs by local day. Its Screen sets `isScrollable={false}`. */
export function TripCostList({ tripId, header }: TripCostListProps) {
  const { t } = useTranslation('tripCosts');
  const { tw } = useTheme();

  function renderCost(
    cost: Cost,
    { previousItem, nextItem }: ItemNeighbours<Cost>
  ) {
    const isFirstOfDay = cost.date !== previousItem?.date;
    return (
      <View>
        {isFirstOfDay && (
          <AppText
            role="heading"
            variant="label"
            color="text-muted"
            style={tw.style('pb-2', previousItem && 'pt-5')}
          >
            {formatRelativeDay(cost.date)}
          </AppText>
        )}
        <RowGroup isFirst={isFirstOfDay} isLast={cost.date !== nextItem?.date}>
          <CostRow cost={cost} />
        </RowGroup>
      </View>
    );
  }

  return (
    <PagedList
      query={useTripCosts(tripId)}
      header={header}
      emptyState={
        <EmptyState
          icon={ReceiptText}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      }
      renderItem={renderCost}
    />
  );
}
