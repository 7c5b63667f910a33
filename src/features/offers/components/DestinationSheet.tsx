import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import Luggage from 'lucide-react-native/icons/luggage';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  CountryFlag,
  EmptyState,
  IconBadge,
  ListRow,
  QueryContent,
  RowGroup,
  SearchField,
} from '../../../components';
import { useDebouncedValue, useToast } from '../../../hooks';
import { useTheme } from '../../../theme';
import { useOfferCities } from '../hooks/useDestination';
import type { DestinationState } from '../hooks/useDestination';
import type { Destination } from '../types';

interface DestinationSheetProps {
  destinationState: DestinationState;
  isVisible: boolean;
  onClose: () => void;
}

function getDestinationKey(destination: Destination): string {
  return destination.kind === 'city'
    ? `${destination.city.country}:${destination.city.name}`
    : destination.kind;
}

function DestinationOptions({
  destinationState: { destination, trip, chooseDestination },
  onClose,
}: Omit<DestinationSheetProps, 'isVisible'>) {
  const { t } = useTranslation('offers', { keyPrefix: 'destination' });
  const { colors } = useTheme();
  const { showErrorToast } = useToast();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const citiesQuery = useOfferCities(search);

  function buildRowProps(option: Destination) {
    const isSelected =
      getDestinationKey(option) === getDestinationKey(destination);
    return {
      isSelected,
      trailing: isSelected ? <Check size={20} color={colors.accent} /> : null,
      onPress: () => chooseDestination(option).then(onClose, showErrorToast),
    };
  }

  return (
    <>
      <SearchField
        placeholder={t('search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {search === '' && (
        <RowGroup>
          {trip && (
            <ListRow
              title={trip.name}
              subtitle={t('trip')}
              leading={<IconBadge icon={Luggage} />}
              {...buildRowProps({ kind: 'trip' })}
            />
          )}
          <ListRow
            title={t('everywhere')}
            leading={<IconBadge icon={Globe} color="transport" />}
            {...buildRowProps({ kind: 'everywhere' })}
          />
        </RowGroup>
      )}
      <QueryContent query={citiesQuery}>
        {(cities) =>
          cities.length > 0 ? (
            <RowGroup>
              {cities.map((city) => (
                <ListRow
                  key={getDestinationKey({ kind: 'city', city })}
                  title={city.name}
                  subtitle={city.countryName ?? undefined}
                  leading={<CountryFlag countryCode={city.country ?? ''} />}
                  {...buildRowProps({ kind: 'city', city })}
                />
              ))}
            </RowGroup>
          ) : (
            search !== '' && (
              <EmptyState
                icon={MapPinOff}
                title={t('noMatchTitle')}
                message={t('noMatchMessage')}
              />
            )
          )
        }
      </QueryContent>
    </>
  );
}

export function DestinationSheet({
  isVisible,
  ...optionProps
}: DestinationSheetProps) {
  const { t } = useTranslation('offers');
  return (
    <BottomSheet
      title={t('destination.title')}
      isVisible={isVisible}
      isFullHeight
      onClose={optionProps.onClose}
    >
      <DestinationOptions {...optionProps} />
    </BottomSheet>
  );
}
