import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components';
import { useTheme } from '../../../theme';
import { formatShortDate } from '../../../utils/dates';
import type { SupportCase } from '../types';

const STATE_COLORS = {
  open: 'success',
  awaiting_response: 'warning',
  closed: 'text-muted',
} as const;

interface CaseStatusProps {
  supportCase: SupportCase;
}

/** One line with the case's number, and its state or the date of its next update. */
export function CaseStatus({
  supportCase: { nextUpdateOn, number, state },
}: CaseStatusProps) {
  const { t } = useTranslation('messages');
  const { tw } = useTheme();
  return (
    <AppText variant="caption" color="text-muted" style={tw`shrink`}>
      {t('caseNumber', { number })}
      {' · '}
      <AppText variant="caption" color={STATE_COLORS[state]}>
        {nextUpdateOn
          ? t('nextUpdate', { date: formatShortDate(nextUpdateOn) })
          : t(`states.${state}`)}
      </AppText>
    </AppText>
  );
}
