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
import { useOffers } from '../hooks/useOffers';
import { useStoredOffers } from '../hooks/useStoredOffers';
import { useSydneyDate } from '../hooks/useSydneyDate';
import type { OfferFilters, Trip } from '../types';

interface OfferListScreenProps {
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

export function OfferListScreen({ trip }: OfferListScreenProps) {
  const { t } = useTranslation('offers');
  const { tw } = useTheme();
  const today = useSydneyDate();
  const isOffline = useIsOffline();
  const filterState = useOfferFilters();
  const { filters, isFiltered } = filterState;
  const destinationState = useDestination(trip);
  const destinationSheet = useDisclosure();
  const storedOffers = useStoredOffers();
  const offersQuery = useOffers({
    filters,
    destinationQuery: destinationState.query,
    hasBanner: !isFiltered,
  });
  const bannerOffer = offersQuery.data?.bannerOffer;
  const destinationButton = (
    <DestinationButton
      destinationState={destinationState}
      onPress={destinationSheet.open}
    />
  );

  const listHeader = (
    <View style={tw`gap-2`}>
      <LocationNotice location={filterState.location} />
      {bannerOffer && <FlightBanner offer={bannerOffer} />}
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
        <Section title={t(getHeadingKey(filters))} />
        {!filters.near && destinationButton}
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
          header={isFiltered ? null : destinationButton}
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
