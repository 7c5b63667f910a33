import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import type { TimedApproval } from '../hooks/usePaymentApproval';
import { FreezeToggleNotice } from './FreezeToggleNotice';

const SETTINGS_SCREENS = {
  online_disabled: 'CardControls',
  daily_limit_exceeded: 'DailyLimit',
} as const;

interface ApprovalWarningProps {
  approval: TimedApproval;
}

/** Names the card control that would decline the payment, and leads to it. */
export function ApprovalWarning({
  approval: { cardId, declineReason },
}: ApprovalWarningProps) {
  const { t } = useTranslation('paymentApprovals', { keyPrefix: 'warnings' });
  const navigation = useNavigation();
  const noticeProps = { color: 'warning', message: t('message') } as const;

  switch (declineReason) {
    case null:
      return null;
    case 'card_frozen':
      return (
        <FreezeToggleNotice
          {...noticeProps}
          title={t('card_frozen.title')}
          cardId={cardId}
          action="unfreeze"
          actionLabel={t('card_frozen.action')}
        />
      );
    case 'online_disabled':
    case 'daily_limit_exceeded':
      return (
        <Notice
          {...noticeProps}
          title={t(`${declineReason}.title`)}
          action={{
            label: t(`${declineReason}.action`),
            onPress: () =>
              navigation.navigate(SETTINGS_SCREENS[declineReason], { cardId }),
          }}
        />
      );
    case 'recent_password_reset':
      return <Notice {...noticeProps} title={t('restrictionTitle')} />;
    default:
      return <Notice {...noticeProps} title={t('otherTitle')} />;
  }
}
