import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  Footnote,
  QueryContent,
  Screen,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { OfferListSkeleton } from '../components/OfferListSkeleton';
import { OfferSection } from '../components/OfferSection';
import { useMyOffers, useStoredOffers } from '../hooks/useStoredOffers';
import { useSydneyDate } from '../hooks/useSydneyDate';

const LIST_NAMES = ['saved', 'used', 'opened'] as const;

export function MyOffersScreen({ navigation }: StackScreenProps<'MyOffers'>) {
  const { t } = useTranslation('offers', { keyPrefix: 'mine' });
  const today = useSydneyDate();
  const myOffersQuery = useMyOffers();
  const storedOffers = useStoredOffers();
  const hasOffers = LIST_NAMES.some((name) => storedOffers[name].length > 0);

  return (
    <Screen title={t('title')} query={myOffersQuery}>
      {hasOffers ? (
        <View>
          {LIST_NAMES.map((name) => (
            <OfferSection
              key={name}
              title={t(name)}
              offers={storedOffers[name]}
              today={today}
            />
          ))}
          <Footnote text={t('footnote')} />
        </View>
      ) : (
        <QueryContent query={myOffersQuery} skeleton={<OfferListSkeleton />}>
          {() => (
            <EmptyState
              icon={Bookmark}
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={{ label: t('browse'), onPress: navigation.goBack }}
            />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
