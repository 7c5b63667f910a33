import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Chip,
  ChipRow,
  EmptyState,
  PagedList,
  QueryContent,
  RowGroup,
  Screen,
  Skeleton,
  SkeletonRows,
} from '../../../components';
import { useTheme } from '../../../theme';
import { CashbackEntryRow } from '../components/CashbackEntryRow';
import { CashbackTotalsPanel } from '../components/CashbackTotalsPanel';
import { EligibleCategoriesPanel } from '../components/EligibleCategoriesPanel';
import {
  CASHBACK_FILTERS,
  useCashbackEntries,
  useCashbackSummary,
} from '../hooks/useCashback';
import type { CashbackFilter, CashbackSummary } from '../hooks/useCashback';

export function CashbackScreen() {
  const { t } = useTranslation('cashback');
  const { tw } = useTheme();
  const [selectedFilter, setSelectedFilter] = useState<CashbackFilter>('all');
  const summaryQuery = useCashbackSummary();
  const entriesQuery = useCashbackEntries(selectedFilter);

  function renderHeader(summary: CashbackSummary) {
    return (
      <View style={tw`gap-3 pb-2`}>
        <CashbackTotalsPanel summary={summary} />
        <EligibleCategoriesPanel summary={summary} />
        <ChipRow>
          {CASHBACK_FILTERS.map((filter) => (
            <Chip
              key={filter}
              label={t(`filters.${filter}`)}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
        </ChipRow>
      </View>
    );
  }

  return (
    <Screen title={t('title')} query={summaryQuery} isScrollable={false}>
      <QueryContent
        query={summaryQuery}
        skeleton={
          <>
            <Skeleton style={tw`h-45`} />
            <Skeleton style={tw`h-38`} />
            <SkeletonRows />
          </>
        }
      >
        {(summary) => (
          <PagedList
            query={entriesQuery}
            header={renderHeader(summary)}
            renderItem={(entry, { previousItem, nextItem }) => (
              <RowGroup isFirst={!previousItem} isLast={!nextItem}>
                <CashbackEntryRow entry={entry} />
              </RowGroup>
            )}
            emptyState={
              <EmptyState
                icon={BadgePercent}
                color="success"
                title={t(`empty.${selectedFilter}.title`)}
                message={t(`empty.${selectedFilter}.message`)}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
