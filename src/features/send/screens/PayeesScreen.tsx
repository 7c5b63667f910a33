import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  QueryContent,
  RowGroup,
  Screen,
  Section,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { RemovablePayeeRow } from '../components/RemovablePayeeRow';
import { usePayees } from '../hooks/usePayees';
import { listUnsavedPayees } from '../payeeSelectors';
import type { Payee } from '../payeeSelectors';

interface PayeeSectionProps {
  title: string;
  payees: Payee[];
}

function PayeeSection({ title, payees }: PayeeSectionProps) {
  return payees.length === 0 ? null : (
    <Section title={title}>
      <RowGroup>
        {payees.map((payee) => (
          <RemovablePayeeRow key={payee.id} payee={payee} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function PayeesScreen({ navigation }: StackScreenProps<'Payees'>) {
  const { t } = useTranslation('payees');
  const payeesQuery = usePayees();

  return (
    <Screen
      title={t('title')}
      query={payeesQuery}
      footer={
        <Button
          label={t('add.title')}
          icon={Plus}
          requiresConnection
          onPress={() => navigation.navigate('AddPayee')}
        />
      }
    >
      <QueryContent query={payeesQuery}>
        {(payees) =>
          payees.saved.length + payees.recent.length === 0 ? (
            <EmptyState
              icon={Users}
              title={t('empty.title')}
              message={t('empty.message')}
            />
          ) : (
            <>
              <PayeeSection title={t('saved')} payees={payees.saved} />
              <PayeeSection
                title={t('recent')}
                payees={listUnsavedPayees(payees)}
              />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
