import { FlashList } from '@shopify/flash-list';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { searchByCode } from '../../utils/pickerSearch';
import type { CodeType } from '../../utils/pickerSearch';
import { SearchField } from '../fields/SearchField';
import { NoCodeMatch } from '../states/NoCodeMatch';
import { OptionRow } from './OptionRow';
import type { Option } from './OptionRow';
import { RowGroup } from './RowGroup';

interface SearchableOptionListProps<Value> {
  /** The type of code that each option's `value` is. */
  codeType: CodeType;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
}

/** A search field above currencies or countries. Its screen or sheet sets `isScrollable={false}`. */
export function SearchableOptionList<Value extends string>({
  codeType,
  options,
  selectedValue,
  onSelect,
}: SearchableOptionListProps<Value>) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const listRef = useRef<FlashListRef<Option<Value>>>(null);
  const [searchText, setSearchText] = useState('');
  const matches = searchByCode(
    codeType,
    options,
    ({ value }) => value,
    searchText
  );

  function handleSearchTextChange(text: string): void {
    setSearchText(text);
    // The best match is first, which a scrolled list would hide.
    listRef.current?.scrollToTop();
  }

  function renderRow({ item, index }: ListRenderItemInfo<Option<Value>>) {
    return (
      <RowGroup isFirst={index === 0} isLast={index === matches.length - 1}>
        <OptionRow
          option={item}
          isSelected={item.value === selectedValue}
          onPress={() => onSelect(item.value)}
        />
      </RowGroup>
    );
  }

  return (
    <>
      <SearchField
        placeholder={t(`codeSearch.${codeType}.placeholder`)}
        value={searchText}
        onChangeText={handleSearchTextChange}
      />
      <View style={tw`-mx-5 flex-1`}>
        <FlashList
          ref={listRef}
          data={matches}
          keyExtractor={({ value }) => value}
          renderItem={renderRow}
          ListEmptyComponent={<NoCodeMatch codeType={codeType} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`px-5 pb-5`}
        />
      </View>
    </>
  );
}
