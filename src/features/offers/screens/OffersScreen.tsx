import { QueryContent, Screen } from '../../../components';
import { OfferListSkeleton } from '../components/OfferListSkeleton';
import { OffersHeader } from '../components/OffersHeader';
import { UpgradeButton } from '../components/UpgradeButton';
import { UpgradePrompt } from '../components/UpgradePrompt';
import { useCardProgram } from '../hooks/useCardProgram';
import type { Trip } from '../types';
import { OfferListScreen } from './OfferListScreen';

interface OffersScreenProps {
  /** The trip whose offers are listed first. */
  trip: Trip | undefined;
}

/** The Offers tab: the list for student and youth cards, else the upgrade prompt. */
export function OffersScreen({ trip }: OffersScreenProps) {
  const programQuery = useCardProgram();
  const program = programQuery.data?.program;

  if (program === 'student' || program === 'youth') {
    return <OfferListScreen trip={trip} />;
  }
  return (
    <Screen
      header={<OffersHeader />}
      query={programQuery}
      footer={
        programQuery.data && (
          <UpgradeButton isYouthEligible={programQuery.data.isYouthEligible} />
        )
      }
    >
      <QueryContent query={programQuery} skeleton={<OfferListSkeleton />}>
        {(status) => <UpgradePrompt status={status} />}
      </QueryContent>
    </Screen>
  );
}
