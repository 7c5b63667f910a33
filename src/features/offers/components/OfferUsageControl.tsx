import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../../api';
import { AppText, Button, TextButton } from '../../../components';
import { useToast } from '../../../hooks';
import { addOpacity, useTheme } from '../../../theme';
import { formatShortDate } from '../../../utils/dates';
import { useSetOfferUsed } from '../hooks/useOffer';
import type { Offer } from '../types';

interface OfferUsageControlProps {
  offer: Offer;
}

export function OfferUsageControl({ offer }: OfferUsageControlProps) {
  const { t } = useTranslation('offers');
  const { colors, tints, tw } = useTheme();
  const { showToast, showErrorToast } = useToast();
  const isOffline = useIsOffline();
  const setOfferUsed = useSetOfferUsed(offer.id);

  function handleChange(isUsed: boolean): void {
    setOfferUsed
      .mutateAsync(isUsed, {
        onSuccess: () =>
          showToast(t(isUsed ? 'usage.markedUsed' : 'usage.markedUnused')),
      })
      .catch(showErrorToast);
  }

  if (offer.usedAt === null) {
    return (
      <Button
        label={t('usage.markUsed')}
        variant="secondary"
        icon={Check}
        isLoading={setOfferUsed.isPending}
        requiresConnection
        onPress={() => handleChange(true)}
      />
    );
  }
  return (
    <View
      style={[
        tw`min-h-[54px] flex-row items-center gap-2.5 rounded-control px-4`,
        { backgroundColor: addOpacity(tints.success) },
      ]}
    >
      <CircleCheck size={20} color={colors.success} />
      <AppText color="success" style={tw`flex-1 py-2`}>
        {t('usage.usedOn', { date: formatShortDate(offer.usedAt) })}
      </AppText>
      <TextButton
        label={t('usage.undo')}
        color="text"
        isDisabled={isOffline || setOfferUsed.isPending}
        onPress={() => handleChange(false)}
      />
    </View>
  );
}
