import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList, Screen, SearchField, Section } from '../../../components';
import { useTheme } from '../../../theme';
import { FlightBanner } from '../components/FlightBanner';
import { LocationNotice } from '../components/LocationNotice';
import { NoOffers } from '../components/NoOffers';
import { OfferFilterChips } from '../components/OfferFilterChips';
import { OfferListSkeleton } from '../components/OfferListSkeleton';
import { OfferRow } from '../components/OfferRow';
import { OffersHeader } from '../components/OffersHeader';
import { useOfferFilters } from '../hooks/useOfferFilters';
import { useOffers } from '../hooks/useOffers';
import { useSydneyDate } from '../hooks/useSydneyDate';
import type { OfferFilters } from '../types';

interface OfferListScreenProps {
  isStudent: boolean;
}

function getHeadingKey({ search, category, isExclusive, near }: OfferFilters) {
  if (near) {
    return 'headings.near';
  }
  if (isExclusive) {
    return 'headings.exclusive';
  }
  if (category) {
    return `categories.${category}` as const;
  }
  return search ? 'headings.search' : 'headings.all';
}

export function OfferListScreen({ isStudent }: OfferListScreenProps) {
  const { t } = useTranslation('offers');
  const { tw } = useTheme();
  const today = useSydneyDate();
  const filterState = useOfferFilters();
  const { filters, isFiltered } = filterState;
  const offersQuery = useOffers(filters, today);

  return (
    <Screen header={<OffersHeader />} query={offersQuery} isScrollable={false}>
      <View style={tw`-mb-1 gap-2`}>
        <SearchField
          placeholder={t('search')}
          value={filterState.searchText}
          onChangeText={filterState.changeSearchText}
        />
        <OfferFilterChips filterState={filterState} />
      </View>
      <PagedList
        // New filters start a new list, scrolled to its top.
        key={JSON.stringify(filters)}
        query={offersQuery}
        header={
          <View style={tw`gap-2`}>
            <LocationNotice location={filterState.location} />
            {isStudent && !isFiltered && <FlightBanner today={today} />}
            <Section title={t(getHeadingKey(filters))} />
          </View>
        }
        renderItem={(offer) => <OfferRow offer={offer} today={today} />}
        skeleton={<OfferListSkeleton />}
        emptyState={
          <NoOffers
            filterState={filterState}
            nearRadiusMetres={offersQuery.data?.pages[0]?.nearRadiusMetres}
          />
        }
      />
    </Screen>
  );
}
