import FunnelX from 'lucide-react-native/icons/funnel-x';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconButton,
  Screen,
  SearchField,
} from '../../../components';
import { useDebouncedValue } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { NoTransactions } from '../components/NoTransactions';
import { TransactionFilterChips } from '../components/TransactionFilterChips';
import { TransactionList } from '../components/TransactionList';
import { useTrimHistoryOnUnmount } from '../hooks/useTransactionPages';
import { useTransactions } from '../hooks/useTransactions';
import { hasActiveFilter } from '../transactionFilters';
import type { TransactionFilters } from '../transactionFilters';

export function TransactionsScreen({
  route,
}: StackScreenProps<'Transactions'>) {
  const { t } = useTranslation('transactions');
  const cardId = route.params?.cardId;
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState<TransactionFilters>({});
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const transactionsQuery = useTransactions({ ...filters, search, cardId });
  useTrimHistoryOnUnmount(cardId);

  const isForCard = cardId !== undefined;
  const isFiltered = hasActiveFilter({ ...filters, search });

  function handleClear(): void {
    setSearchText('');
    setFilters({});
  }

  return (
    <Screen
      title={t(isForCard ? 'cardTitle' : 'title')}
      headerAction={
        isFiltered && (
          <IconButton
            icon={FunnelX}
            label={t('filters.clear')}
            onPress={handleClear}
          />
        )
      }
      query={transactionsQuery}
      isScrollable={false}
    >
      <SearchField
        placeholder={t('search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <TransactionFilterChips filters={filters} onChange={setFilters} />
      <TransactionList
        // A new list starts at the top.
        key={JSON.stringify({ ...filters, search })}
        query={transactionsQuery}
        emptyState={
          isFiltered ? (
            <EmptyState
              icon={SearchX}
              title={t('noMatch.title')}
              message={t('noMatch.message')}
              action={{
                label: t('noMatch.action'),
                variant: 'secondary',
                onPress: handleClear,
              }}
            />
          ) : (
            <NoTransactions isForCard={isForCard} />
          )
        }
      />
    </Screen>
  );
}
