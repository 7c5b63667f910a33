import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api';
import {
  Button,
  QueryContent,
  Screen,
  Skeleton,
  StatusMessage,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { OfferSummary } from '../components/OfferSummary';
import { OfferTerms } from '../components/OfferTerms';
import { OfferUsageControl } from '../components/OfferUsageControl';
import { RedemptionPanel } from '../components/RedemptionPanel';
import { SaveOfferButton } from '../components/SaveOfferButton';
import { useOffer } from '../hooks/useOffer';
import { useOfferAvailability } from '../hooks/useOfferAvailability';
import { useSydneyDate } from '../hooks/useSydneyDate';

export function OfferDetailScreen({
  navigation,
  route,
}: StackScreenProps<'OfferDetail'>) {
  const { t } = useTranslation('offers');
  const { tw } = useTheme();
  const today = useSydneyDate();
  const isAvailable = useOfferAvailability();
  const offerQuery = useOffer(route.params.offer.id);
  const offer = offerQuery.data ?? route.params.offer;
  const isUnavailable =
    offerQuery.data === null ||
    !isAvailable(offer) ||
    hasErrorCode(offerQuery.error, 'upgrade_required');

  if (isUnavailable) {
    return (
      <Screen
        footer={
          <Button label={t('unavailable.action')} onPress={navigation.goBack} />
        }
      >
        <StatusMessage
          icon={CalendarX}
          color="warning"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t(`categories.${offer.category}`)}
      headerAction={<SaveOfferButton offerId={offer.id} />}
      query={offerQuery}
      footer={offerQuery.data && <OfferUsageControl offer={offerQuery.data} />}
    >
      <OfferSummary offer={offer} today={today} />
      <QueryContent
        query={offerQuery}
        skeleton={
          <>
            <Skeleton style={tw`h-25`} />
            <Skeleton style={tw`h-48`} />
          </>
        }
      >
        {(detail) =>
          detail && (
            <>
              <RedemptionPanel offer={detail} />
              <OfferTerms offer={detail} />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
