import Backpack from 'lucide-react-native/icons/backpack';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { AppText, Button, ErrorNotice, Pill } from '../../../components';
import { useToast } from '../../../hooks';
import { useChooseYouthCard } from '../hooks/useCardProgram';
import { useOfferCounts } from '../hooks/useOffers';
import { describeOfferCount } from '../offerCount';
import { ProgramOption } from './ProgramOption';

interface YouthOptionProps {
  status: Schemas['CardProgramStatus'];
}

export function YouthOption({
  status: { program, minYouthAge, maxYouthAge },
}: YouthOptionProps) {
  const { t } = useTranslation('cardProgram');
  const { showToast } = useToast();
  const offerCount = useOfferCounts()?.youthCount;
  const chooseYouthCard = useChooseYouthCard();

  function handleChoose(): void {
    chooseYouthCard.mutate(undefined, {
      onSuccess: () => showToast(t('youth.chosen')),
    });
  }

  return (
    <ProgramOption
      icon={Backpack}
      color="transport"
      name={t('youth.name')}
      eligibility={t('youth.eligibility', { minYouthAge, maxYouthAge })}
      benefits={[
        describeOfferCount(offerCount),
        t('youth.exclusives'),
        t('youth.instant'),
      ]}
      statusPill={
        program === 'youth' && <Pill label={t('current')} color="success" />
      }
    >
      <ErrorNotice error={chooseYouthCard.error} />
      {program === 'standard' && (
        <Button
          label={t('youth.choose')}
          variant="secondary"
          isLoading={chooseYouthCard.isPending}
          requiresConnection
          onPress={handleChoose}
        />
      )}
      {program === 'student' && (
        <AppText variant="caption" color="text-muted">
          {t('youth.fallback')}
        </AppText>
      )}
    </ProgramOption>
  );
}
