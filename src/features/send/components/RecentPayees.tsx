import { useTranslation } from 'react-i18next';
import { AppText, ChipRow, Section, Touchable } from '../../../components';
import { useTheme } from '../../../theme';
import type { Payee } from '../payeeSelectors';
import { PayeeAvatar } from './PayeeAvatar';

interface RecentPayeesProps {
  payees: Payee[];
  onSelect: (payee: Payee) => void;
}

export function RecentPayees({ payees, onSelect }: RecentPayeesProps) {
  const { t } = useTranslation('payees');
  const { tw } = useTheme();
  if (payees.length === 0) {
    return null;
  }
  return (
    <Section title={t('recent')}>
      <ChipRow>
        {payees.map((payee) => (
          <Touchable
            key={payee.id}
            onPress={() => onSelect(payee)}
            style={tw`min-w-16 max-w-40 items-center gap-1.5 pr-2`}
          >
            <PayeeAvatar payee={payee} size={56} />
            <AppText
              variant="caption"
              numberOfLines={2}
              style={tw`text-center`}
            >
              {payee.name}
            </AppText>
          </Touchable>
        ))}
      </ChipRow>
    </Section>
  );
}
