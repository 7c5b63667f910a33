import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import type { ButtonProps } from '../../../components';
import type { OfferFilterState } from '../hooks/useOfferFilters';
import { roundToKilometres } from '../proximity';

interface NoOffersProps {
  filterState: OfferFilterState;
  nearRadiusMetres: number | undefined;
}

export function NoOffers({ filterState, nearRadiusMetres }: NoOffersProps) {
  const { t } = useTranslation('offers');
  if (!filterState.isFiltered) {
    return (
      <EmptyState
        icon={Tag}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }

  const clearAction: ButtonProps = {
    label: t('noMatch.action'),
    variant: 'secondary',
    onPress: filterState.clearFilters,
  };
  return filterState.filters.near && nearRadiusMetres ? (
    <EmptyState
      icon={MapPinOff}
      title={t('noMatch.nearTitle')}
      message={t('noMatch.nearMessage', {
        kilometres: roundToKilometres(nearRadiusMetres),
      })}
      action={clearAction}
    />
  ) : (
    <EmptyState
      icon={SearchX}
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={clearAction}
    />
  );
}
