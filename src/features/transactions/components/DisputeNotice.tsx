import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { Notice } from '../../../components';
import { formatShortDate } from '../../../utils/dates';

const STATE_COLORS = {
  open: 'accent',
  upheld: 'success',
  rejected: 'warning',
} as const;

interface DisputeNoticeProps {
  dispute: Schemas['Dispute'];
}

export function DisputeNotice({ dispute }: DisputeNoticeProps) {
  const { t } = useTranslation('disputes');
  return (
    <Notice
      color={STATE_COLORS[dispute.state]}
      title={t(`status.${dispute.state}.title`)}
      message={t(`status.${dispute.state}.message`, {
        date: formatShortDate(dispute.createdAt),
        reason: t(`reasons.${dispute.reason}`),
        resolutionNote: dispute.resolutionNote,
      })}
    />
  );
}
