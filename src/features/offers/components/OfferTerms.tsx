import { useTranslation } from 'react-i18next';
import { AppText, DetailRow, RowGroup } from '../../../components';
import { useTheme } from '../../../theme';
import { formatShortDate } from '../../../utils/dates';
import type { OfferDetail } from '../types';

interface OfferTermsProps {
  offer: OfferDetail;
}

export function OfferTerms({ offer }: OfferTermsProps) {
  const { t } = useTranslation('offers');
  const { tw } = useTheme();
  return (
    <RowGroup>
      {offer.description !== null && (
        <AppText variant="paragraph" style={tw`py-2.5`}>
          {offer.description}
        </AppText>
      )}
      {offer.city !== null && (
        <DetailRow label={t('detail.city')} value={offer.city} />
      )}
      <DetailRow
        label={t('detail.audience')}
        value={t(`audiences.${offer.audience}`)}
      />
      <DetailRow
        label={t('detail.lastDay')}
        value={t('detail.lastDayValue', {
          date: formatShortDate(offer.expiresAt),
        })}
      />
    </RowGroup>
  );
}
