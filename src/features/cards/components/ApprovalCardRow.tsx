import { useTranslation } from 'react-i18next';
import { AppText, DetailRow } from '../../../components';

interface ApprovalCardRowProps {
  last4: string | null;
}

export function ApprovalCardRow({ last4 }: ApprovalCardRowProps) {
  const { t } = useTranslation(['paymentApprovals', 'common']);
  if (last4 === null) {
    return null;
  }
  return (
    <DetailRow
      label={t('card')}
      value={
        <AppText
          variant="paragraph"
          aria-label={t('common:card.endingIn', { last4 })}
        >
          {t('common:card.maskedNumber', { last4 })}
        </AppText>
      }
    />
  );
}
