import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components';
import type { OfferFilterState } from '../hooks/useOfferFilters';
import { OFFER_CATEGORIES } from '../offerCategories';

interface OfferFilterChipsProps {
  filterState: OfferFilterState;
}

export function OfferFilterChips({ filterState }: OfferFilterChipsProps) {
  const { t } = useTranslation('offers');
  const { filters, isNearSelected } = filterState;
  return (
    <ChipRow>
      <Chip
        label={t('filters.all')}
        isSelected={
          !isNearSelected && !filters.isExclusive && !filters.category
        }
        onPress={filterState.clearChips}
      />
      <Chip
        label={t('filters.near')}
        isSelected={isNearSelected}
        onPress={filterState.toggleNear}
      />
      <Chip
        label={t('filters.exclusive')}
        isSelected={filters.isExclusive === true}
        onPress={filterState.toggleExclusive}
      />
      {OFFER_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`categories.${category}`)}
          isSelected={filters.category === category}
          onPress={() => filterState.toggleCategory(category)}
        />
      ))}
    </ChipRow>
  );
}
