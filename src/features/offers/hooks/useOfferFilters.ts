import { useState } from 'react';
import { useDebouncedValue } from '../../../hooks';
import type { OfferCategory, OfferFilters } from '../types';
import { useCoarseLocation } from './useCoarseLocation';

export type OfferFilterState = ReturnType<typeof useOfferFilters>;

/** The state of the search field and filter chips. An offer must match every active filter. */
export function useOfferFilters() {
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<OfferCategory>();
  const [isExclusive, setIsExclusive] = useState(false);
  const location = useCoarseLocation();
  const search = useDebouncedValue(searchText.trim());

  const isNearSelected = location.isLocating || location.near !== undefined;
  const filters: OfferFilters = {
    search: search || undefined,
    category,
    isExclusive: isExclusive || undefined,
    near: location.near,
  };

  /** Clears a denied or failed location request when another filter changes. */
  function dismissLocationFailure(): void {
    if (!isNearSelected) {
      location.clearPosition();
    }
  }

  function changeSearchText(text: string): void {
    setSearchText(text);
    dismissLocationFailure();
  }

  function toggleCategory(value: OfferCategory): void {
    setCategory(value === category ? undefined : value);
    dismissLocationFailure();
  }

  function toggleExclusive(): void {
    setIsExclusive(!isExclusive);
    dismissLocationFailure();
  }

  function clearChips(): void {
    setCategory(undefined);
    setIsExclusive(false);
    location.clearPosition();
  }

  function clearFilters(): void {
    setSearchText('');
    clearChips();
  }

  return {
    filters,
    isFiltered: Object.values(filters).some((value) => value !== undefined),
    isNearSelected,
    location,
    searchText,
    changeSearchText,
    toggleCategory,
    toggleExclusive,
    toggleNear: isNearSelected
      ? location.clearPosition
      : location.requestPosition,
    clearChips,
    clearFilters,
  };
}
