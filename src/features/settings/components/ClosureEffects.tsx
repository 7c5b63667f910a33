import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import {
  Footnote,
  IconBadge,
  ListRow,
  RowGroup,
  Section,
} from '../../../components';

export function ClosureEffects() {
  const { t } = useTranslation('accountClosure');
  const navigation = useNavigation();
  return (
    <Section title={t('effects.title')}>
      <RowGroup>
        <ListRow
          title={t('effects.cards')}
          subtitle={t('effects.cardsDetail')}
          leading={<IconBadge icon={CreditCard} color="danger" />}
        />
        <ListRow
          title={t('effects.splits')}
          subtitle={t('effects.splitsDetail')}
          leading={<IconBadge icon={Users} color="warning" />}
        />
        <ListRow
          title={t('effects.statements')}
          subtitle={t('effects.statementsDetail')}
          leading={<IconBadge icon={FileText} />}
          onPress={() => navigation.navigate('Statements')}
        />
      </RowGroup>
      <Footnote text={t('effects.retention')} />
    </Section>
  );
}
