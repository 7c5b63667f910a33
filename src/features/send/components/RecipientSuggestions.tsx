import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import {
  IconBadge,
  ListRow,
  QueryContent,
  RowGroup,
  Section,
  SkeletonRows,
} from '../../../components';
import { usePayees } from '../hooks/usePayees';
import type { Payee } from '../payeeSelectors';
import { PayeeRow } from './PayeeRow';
import { RecentPayees } from './RecentPayees';

interface RecipientSuggestionsProps {
  onSelect: (payee: Payee) => void;
}

/** The Send screen's content while its search field is empty. */
export function RecipientSuggestions({ onSelect }: RecipientSuggestionsProps) {
  const { t } = useTranslation(['send', 'payees']);
  const navigation = useNavigation();
  const payeesQuery = usePayees();
  const manageAction = {
    label: t('recipient.manage'),
    onPress: () => navigation.navigate('Payees'),
  };

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('recipient.scan')}
          subtitle={t('recipient.scanHint')}
          leading={<IconBadge icon={ScanLine} />}
          onPress={() => navigation.navigate('ScanCode')}
        />
        <ListRow
          title={t('recipient.newBankAccount')}
          subtitle={t('recipient.newBankAccountHint')}
          leading={<IconBadge icon={Landmark} />}
          onPress={() =>
            navigation.navigate('AddPayee', {
              kind: 'bank',
              continuesToSend: true,
            })
          }
        />
      </RowGroup>
      <QueryContent
        query={payeesQuery}
        skeleton={<SkeletonRows rowCount={3} />}
      >
        {({ recent, saved }) => (
          <>
            <RecentPayees payees={recent} onSelect={onSelect} />
            <Section title={t('payees:saved')} action={manageAction}>
              <RowGroup>
                {saved.map((payee) => (
                  <PayeeRow
                    key={payee.id}
                    payee={payee}
                    onPress={() => onSelect(payee)}
                  />
                ))}
                {saved.length === 0 && (
                  <ListRow
                    title={t('recipient.addPayee')}
                    subtitle={t('recipient.addPayeeHint')}
                    leading={<IconBadge icon={Plus} />}
                    onPress={() => navigation.navigate('AddPayee')}
                  />
                )}
              </RowGroup>
            </Section>
          </>
        )}
      </QueryContent>
    </>
  );
}
