import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, QueryContent, Screen } from '../../../components';
import { OfferListSkeleton } from '../components/OfferListSkeleton';
import { OffersHeader } from '../components/OffersHeader';
import { UpgradePrompt } from '../components/UpgradePrompt';
import { useCardProgram } from '../hooks/useCardProgram';
import { OfferListScreen } from './OfferListScreen';

/** The Offers tab: the list for student and youth cards, else the upgrade prompt. */
export function OffersScreen() {
  const { t } = useTranslation('offers');
  const navigation = useNavigation();
  const programQuery = useCardProgram();
  const program = programQuery.data?.program;

  if (program === 'student' || program === 'youth') {
    return <OfferListScreen isStudent={program === 'student'} />;
  }
  return (
    <Screen
      header={<OffersHeader />}
      query={programQuery}
      footer={
        program === 'standard' && (
          <Button
            label={t('upgrade.action')}
            onPress={() => navigation.navigate('CardProgram')}
          />
        )
      }
    >
      <QueryContent query={programQuery} skeleton={<OfferListSkeleton />}>
        {(status) => <UpgradePrompt status={status} />}
      </QueryContent>
    </Screen>
  );
}
