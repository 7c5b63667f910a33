import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '../../../components';
import { getMemberLabel } from '../memberLabels';
import type { Expense, MemberDirectory } from '../types';
import { ConvertedAmount } from './ConvertedAmount';
import { MemberAvatar } from './MemberAvatar';

interface ExpenseSharesProps {
  group: MemberDirectory;
  expense: Expense;
}

export function ExpenseShares({ group, expense }: ExpenseSharesProps) {
  const { t } = useTranslation('expenses');
  const { currency, mode, shares } = expense;
  return (
    <Section title={t(`shares.titles.${mode}`)}>
      <RowGroup>
        {shares.map(({ memberId, weight, ...amounts }) => (
          <ListRow
            key={memberId}
            title={getMemberLabel(group, memberId)}
            subtitle={
              mode === 'weights'
                ? t('detail.weight', { weight: Big(weight).toFixed() })
                : undefined
            }
            leading={<MemberAvatar group={group} memberId={memberId} />}
            trailing={<ConvertedAmount {...amounts} currency={currency} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
