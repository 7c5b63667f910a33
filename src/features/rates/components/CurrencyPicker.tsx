import { FlashList } from '@shopify/flash-list';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CurrencyFlag,
  EmptyState,
  ListRow,
  RowGroup,
  SearchField,
} from '../../../components';
import { useTheme } from '../../../theme';
import { searchCurrencies, sortByRelevance } from '../searchCurrencies';
import type { CurrencyOption } from '../searchCurrencies';

interface CurrencyPickerProps {
  options: readonly CurrencyOption[];
  selectedCurrency: string;
  onSelect: (currency: string) => void;
}

/** A search field above a list of currencies. Its screen or sheet sets `isScrollable={false}`. */
export function CurrencyPicker({
  options,
  selectedCurrency,
  onSelect,
}: CurrencyPickerProps) {
  const { t } = useTranslation('rates');
  const { colors, tw } = useTheme();
  const [searchText, setSearchText] = useState('');
  const matches = searchCurrencies(
    sortByRelevance(options, selectedCurrency),
    searchText
  );

  function renderRow({
    item: { currency, name },
    index,
  }: ListRenderItemInfo<CurrencyOption>) {
    const isSelected = currency === selectedCurrency;
    return (
      <RowGroup isFirst={index === 0} isLast={index === matches.length - 1}>
        <ListRow
          title={currency}
          subtitle={name}
          leading={<CurrencyFlag currency={currency} />}
          trailing={
            isSelected ? <Check size={20} color={colors.accent} /> : null
          }
          isSelected={isSelected}
          onPress={() => onSelect(currency)}
        />
      </RowGroup>
    );
  }

  return (
    <>
      <SearchField
        placeholder={t('picker.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View style={tw`-mx-5 flex-1`}>
        <FlashList
          data={matches}
          keyExtractor={({ currency }) => currency}
          renderItem={renderRow}
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title={t('picker.noMatch.title')}
              message={t('picker.noMatch.message')}
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`px-5 pb-5`}
        />
      </View>
    </>
  );
}
