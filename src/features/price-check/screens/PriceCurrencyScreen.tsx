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
  Screen,
  SearchField,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { colors, tw } from '../../../theme';
import { useRates } from '../../rates';
import type { CurrencyRate } from '../../rates';
import {
  usePriceCurrency,
  useSetPriceCurrency,
} from '../hooks/usePriceCurrency';
import { searchCurrencies, sortByRelevance } from '../searchCurrencies';

export function PriceCurrencyScreen({
  navigation,
}: StackScreenProps<'PriceCurrency'>) {
  const { t } = useTranslation('priceCheck');
  const selectedCurrency = usePriceCurrency();
  const { mutate: setPriceCurrency } = useSetPriceCurrency();
  const [searchText, setSearchText] = useState('');
  const allRates = sortByRelevance(useRates().data ?? [], selectedCurrency);
  const rates = searchCurrencies(allRates, searchText);

  function handleSelect(currency: string): void {
    setPriceCurrency(currency);
    navigation.goBack();
  }

  function renderRow({
    item: { currency, name },
    index,
  }: ListRenderItemInfo<CurrencyRate>) {
    const isSelected = currency === selectedCurrency;
    return (
      <RowGroup isFirst={index === 0} isLast={index === rates.length - 1}>
        <ListRow
          title={currency}
          subtitle={name}
          leading={<CurrencyFlag currency={currency} />}
          trailing={
            isSelected ? <Check size={20} color={colors.accent} /> : null
          }
          isSelected={isSelected}
          onPress={() => handleSelect(currency)}
        />
      </RowGroup>
    );
  }

  return (
    <Screen
      title={t('picker.title')}
      headerVariant="close"
      isScrollable={false}
    >
      <SearchField
        placeholder={t('picker.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View style={tw`-mx-5 flex-1`}>
        <FlashList
          data={rates}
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
    </Screen>
  );
}
