import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../../api';
import { PagedList, Screen, SearchField, Section } from '../../../components';
import { useDisclosure } from '../../../hooks';
import { useTheme } from '../../../theme';
import { DestinationButton } from '../components/DestinationButton';
import { DestinationSheet } from '../components/DestinationSheet';
import { FlightBanner } from '../components/FlightBanner';
import { LocationNotice } from '../components/LocationNotice';
import { NoOffers } from '../components/NoOffers';
import { OfferFilterChips } from '../components/OfferFilterChips';
import { OfferListSkeleton } from '../components/OfferListSkeleton';
import { OfferRow } from '../components/OfferRow';
import { OffersHeader } from '../components/OffersHeader';
import { OfflineResults } from '../components/OfflineResults';
import { useDestination } from '../hooks/useDestination';
import { useOfferFilters } from '../hooks/useOfferFilters';
import { useFlightBanner, useOffers } from '../hooks/useOffers';
import { useStoredOffers } from '../hooks/useStoredOffers';
import { useSydneyDate } from '../hooks/useSydneyDate';
import type { OfferFilters, Trip } from '../types';

interface OfferListScreenProps {
  isStudent: boolean;
  trip: Trip | undefined;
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

export function OfferListScreen({ isStudent, trip }: OfferListScreenProps) {
  const { t } = useTranslation('offers');
  const { tw } = useTheme();
  const today = useSydneyDate();
  const isOffline = useIsOffline();
  const filterState = useOfferFilters();
  const { filters, isFiltered } = filterState;
  const destinationState = useDestination(trip);
  const destinationSheet = useDisclosure();
  const storedOffers = useStoredOffers(today);
  const hasBanner = isStudent && !isFiltered;
  const bannerOffer = useFlightBanner(hasBanner).data?.offer;
  const offersQuery = useOffers({
    filters,
    destinationQuery: destinationState.query,
    today,
    omittedOfferId: hasBanner ? bannerOffer?.id : undefined,
  });

  const listHeader = (
    <View style={tw`gap-2`}>
      <LocationNotice location={filterState.location} />
      {hasBanner && <FlightBanner today={today} />}
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
        <Section title={t(getHeadingKey(filters))} />
        {!filters.near && (
          <DestinationButton
            destinationState={destinationState}
            onPress={destinationSheet.open}
          />
        )}
      </View>
    </View>
  );

  return (
    <Screen
      header={<OffersHeader hasOffers />}
      query={offersQuery}
      isScrollable={false}
    >
      <View style={tw`-mb-1 gap-2`}>
        <SearchField
          placeholder={t('search')}
          value={filterState.searchText}
          onChangeText={filterState.changeSearchText}
        />
        <OfferFilterChips filterState={filterState} />
      </View>
      {isOffline && offersQuery.data === undefined ? (
        <OfflineResults
          storedOffers={storedOffers}
          filters={filters}
          today={today}
        />
      ) : (
        <PagedList
          // New filters or a new destination start a new list, scrolled to its top.
          key={JSON.stringify([filters, destinationState.query])}
          query={offersQuery}
          header={listHeader}
          renderItem={(offer) => <OfferRow offer={offer} today={today} />}
          skeleton={<OfferListSkeleton />}
          emptyState={
            <NoOffers
              filterState={filterState}
              nearRadiusMetres={offersQuery.data?.pages[0]?.nearRadiusMetres}
            />
          }
        />
      )}
      <DestinationSheet
        destinationState={destinationState}
        isVisible={destinationSheet.isOpen}
        onClose={destinationSheet.close}
      />
    </Screen>
  );
}
