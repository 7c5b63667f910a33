import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { AppText, Touchable } from '../../../components';
import { i18n } from '../../../i18n';
import { useTheme } from '../../../theme';
import type { DestinationState } from '../hooks/useDestination';

interface DestinationButtonProps {
  destinationState: DestinationState;
  onPress: () => void;
}

function getDestinationName({ destination, trip }: DestinationState): string {
  if (destination.kind === 'city') {
    return destination.city.name;
  }
  return destination.kind === 'trip' && trip
    ? trip.name
    : i18n.t('offers:destination.everywhere');
}

export function DestinationButton({
  destinationState,
  onPress,
}: DestinationButtonProps) {
  const { t } = useTranslation('offers');
  const { colors, tw } = useTheme();
  const name = getDestinationName(destinationState);

  return (
    <Touchable
      aria-label={t('destination.button', { name })}
      onPress={onPress}
      style={tw`min-h-11 max-w-full flex-row items-center gap-1`}
    >
      <MapPin size={16} color={colors.accent} />
      <AppText variant="label" color="accent" style={tw`shrink`}>
        {name}
      </AppText>
      <ChevronDown size={16} color={colors.accent} />
    </Touchable>
  );
}
