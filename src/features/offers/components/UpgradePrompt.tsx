import IdCard from 'lucide-react-native/icons/id-card';
import Plane from 'lucide-react-native/icons/plane';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { Footnote, IconBadge, ListRow, RowGroup } from '../../../components';
import { useOfferCounts } from '../hooks/useOffers';
import { useCurrentStudentId } from '../hooks/useStudentIdStatus';
import { describeOfferCount } from '../offerCount';
import { StudentIdNotice } from './StudentIdNotice';
import { UpgradeBanner } from './UpgradeBanner';

interface UpgradePromptProps {
  status: Schemas['CardProgramStatus'];
}

export function UpgradePrompt({
  status: { isYouthEligible, minYouthAge, maxYouthAge },
}: UpgradePromptProps) {
  const { t } = useTranslation('offers');
  const studentId = useCurrentStudentId();
  const counts = useOfferCounts();
  // The prompt names the number that the user gets with either card.
  const offerCount = isYouthEligible
    ? counts?.youthCount
    : counts?.studentCount;
  const keyPrefix = isYouthEligible ? 'upgrade' : 'upgrade.studentOnly';
  return (
    <>
      {studentId && <StudentIdNotice studentId={studentId} />}
      <UpgradeBanner message={t(`${keyPrefix}.message`)} />
      <RowGroup>
        <ListRow
          title={describeOfferCount(offerCount)}
          subtitle={t(`${keyPrefix}.offersMessage`, {
            minYouthAge,
            maxYouthAge,
          })}
          leading={<IconBadge icon={Tags} color="food" />}
        />
        <ListRow
          title={t('upgrade.flightsTitle')}
          subtitle={t('upgrade.flightsMessage')}
          leading={<IconBadge icon={Plane} />}
        />
        <ListRow
          title={t('upgrade.idTitle')}
          subtitle={t('upgrade.idMessage')}
          leading={<IconBadge icon={IdCard} color="accommodation" />}
        />
      </RowGroup>
      {!isYouthEligible && (
        <Footnote text={t('upgrade.studentOnly.footnote')} />
      )}
    </>
  );
}
