import IdCard from 'lucide-react-native/icons/id-card';
import Plane from 'lucide-react-native/icons/plane';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { IconBadge, ListRow, RowGroup } from '../../../components';
import { useCurrentStudentId } from '../hooks/useStudentIdStatus';
import { StudentIdNotice } from './StudentIdNotice';
import { UpgradeBanner } from './UpgradeBanner';

interface UpgradePromptProps {
  status: Schemas['CardProgramStatus'];
}

export function UpgradePrompt({
  status: { minYouthAge, maxYouthAge },
}: UpgradePromptProps) {
  const { t } = useTranslation('offers');
  const studentId = useCurrentStudentId();
  return (
    <>
      {studentId && <StudentIdNotice studentId={studentId} />}
      <UpgradeBanner />
      <RowGroup>
        <ListRow
          title={t('upgrade.offersTitle')}
          subtitle={t('upgrade.offersMessage', { minYouthAge, maxYouthAge })}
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
    </>
  );
}
