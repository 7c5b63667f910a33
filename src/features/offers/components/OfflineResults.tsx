import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState, Footnote } from '../../../components';
import { useTheme } from '../../../theme';
import { searchStoredOffers } from '../storedOfferSearch';
import type { OfferFilters, StoredOffers } from '../types';
import { OfferSection } from './OfferSection';

interface OfflineResultsProps {
  header: ReactNode;
  storedOffers: StoredOffers;
  filters: OfferFilters;
  today: string;
}

/** Replaces a list that cannot be fetched. The offers that do not match follow those that do. */
export function OfflineResults({
  header,
  storedOffers: { saved, used, opened },
  filters,
  today,
}: OfflineResultsProps) {
  const { t } = useTranslation('offers', { keyPrefix: 'offline' });
  const { tw } = useTheme();
  const offers = [...saved, ...used, ...opened];
  const matches = searchStoredOffers(offers, filters);

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={tw`-mx-5`}
      contentContainerStyle={tw`px-5 pb-5`}
    >
      {header}
      <OfferSection title={t('matches')} offers={matches} today={today} />
      <OfferSection
        title={t('others')}
        offers={offers.filter((offer) => !matches.includes(offer))}
        today={today}
      />
      {offers.length > 0 ? (
        <Footnote text={t('footnote')} />
      ) : (
        <EmptyState
          icon={CloudOff}
          color="warning"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      )}
    </ScrollView>
  );
}
