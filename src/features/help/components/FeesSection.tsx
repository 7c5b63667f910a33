import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import {
  DetailRow,
  Footnote,
  MoneyRow,
  RowGroup,
  Section,
} from '../../../components';

const FEE_NAMES = [
  'accountAUD',
  'loadAUD',
  'swapAUD',
  'sendAUD',
  'foreignPurchaseAUD',
  'atmWithdrawalAUD',
  'physicalCardAUD',
  'accountClosureAUD',
] as const;

interface FeesSectionProps {
  fees: Schemas['Fees'];
}

export function FeesSection({ fees }: FeesSectionProps) {
  const { t } = useTranslation('help');
  return (
    <Section title={t('pricing.feesTitle')}>
      <RowGroup>
        {FEE_NAMES.map((name) =>
          Big(fees[name]).eq(0) ? (
            <DetailRow
              key={name}
              label={t(`pricing.fees.${name}`)}
              value={t('pricing.free')}
              valueColor="success"
            />
          ) : (
            <MoneyRow
              key={name}
              label={t(`pricing.fees.${name}`)}
              amount={fees[name]}
            />
          )
        )}
      </RowGroup>
      <Footnote text={t('pricing.feesNote')} />
    </Section>
  );
}
