import IdCard from 'lucide-react-native/icons/id-card';
import Plane from 'lucide-react-native/icons/plane';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { Footnote, IconBadge, ListRow, RowGroup } from '../../../components';
import { useCurrentStudentId } from '../hooks/useStudentIdStatus';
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
  const keyPrefix = isYouthEligible ? 'upgrade' : 'upgrade.studentOnly';
  return (
    <>
      {studentId && <StudentIdNotice studentId={studentId} />}
      <UpgradeBanner message={t(`${keyPrefix}.message`)} />
      <RowGroup>
        <ListRow
          title={t('upgrade.offersTitle')}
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
