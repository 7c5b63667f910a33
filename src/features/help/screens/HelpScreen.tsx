import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { RowGroup, Screen, Section } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { HelpTopicRow } from '../components/HelpTopicRow';
import { SupportContactRows } from '../components/SupportContactRows';

export function HelpScreen({ navigation }: StackScreenProps<'Help'>) {
  const { t } = useTranslation('help');
  const openCards = () => navigation.popTo('Tabs', { screen: 'Card' });
  const openTransactions = () => navigation.navigate('Transactions');

  return (
    <Screen title={t('title')}>
      <Section title={t('topicsTitle')}>
        <RowGroup>
          <HelpTopicRow
            topic="lostPhone"
            icon={Smartphone}
            color="warning"
            onActionPress={() => navigation.navigate('EmergencyCode')}
          />
          <HelpTopicRow
            topic="lostCard"
            icon={CreditCard}
            color="accent"
            onActionPress={openCards}
          />
          <HelpTopicRow
            topic="holds"
            icon={Hourglass}
            color="accommodation"
            onActionPress={openTransactions}
          />
          <HelpTopicRow
            topic="declines"
            icon={CircleX}
            color="danger"
            onActionPress={openTransactions}
          />
          <HelpTopicRow
            topic="dcc"
            icon={ArrowLeftRight}
            color="transport"
            onActionPress={openCards}
          />
        </RowGroup>
      </Section>
      <Section title={t('contact.title')}>
        <SupportContactRows />
      </Section>
    </Screen>
  );
}
