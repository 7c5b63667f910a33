import Printer from 'lucide-react-native/icons/printer';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup } from '../../../components';

const STEPS = [
  { name: 'keep', icon: Printer, color: 'accent' },
  { name: 'enter', icon: Snowflake, color: 'transport' },
  { name: 'scope', icon: ShieldCheck, color: 'success' },
] as const;

export function EmergencyCodeSteps() {
  const { t } = useTranslation('security');
  return (
    <RowGroup>
      {STEPS.map(({ name, icon, color }) => (
        <ListRow
          key={name}
          title={t(`emergencyCode.steps.${name}.title`)}
          subtitle={t(`emergencyCode.steps.${name}.subtitle`)}
          leading={<IconBadge icon={icon} color={color} />}
        />
      ))}
    </RowGroup>
  );
}
