import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import {
  DetailRow,
  Footnote,
  MoneyRow,
  RowGroup,
  Section,
} from '../../../components';

const AMOUNT_LIMIT_NAMES = [
  'minLoadAUD',
  'maxLoadAUD',
  'dailyLoadCapAUD',
  'dailySendCapAUD',
  'dailySwapCapAUD',
] as const;

interface LimitsSectionProps {
  limits: Schemas['AccountLimits'];
}

export function LimitsSection({ limits }: LimitsSectionProps) {
  const { t } = useTranslation('help');
  // Limits in stored query format 1 have no `dailySwapCapAUD`.
  const limitNames = AMOUNT_LIMIT_NAMES.filter((name) => name in limits);
  return (
    <Section title={t('pricing.limitsTitle')}>
      <RowGroup>
        {limitNames.map((name) => (
          <MoneyRow
            key={name}
            label={t(`pricing.limits.${name}`)}
            amount={limits[name]}
          />
        ))}
        <DetailRow
          label={t('pricing.participantLimit')}
          value={String(limits.maxSplitParticipantCount)}
        />
        <DetailRow
          label={t('pricing.quoteLifetime')}
          value={t('pricing.seconds', { seconds: limits.quoteLifetimeSeconds })}
        />
      </RowGroup>
      <Footnote text={t('pricing.limitsNote')} />
    </Section>
  );
}
