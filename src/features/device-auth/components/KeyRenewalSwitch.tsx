import { useTranslation } from 'react-i18next';
import { IconBadge, RowGroup, SwitchRow } from '../../../components';
import { useBiometry } from '../hooks/useBiometry';
import type { KeyRenewal } from '../hooks/useKeyRenewal';

interface KeyRenewalSwitchProps {
  renewal: KeyRenewal;
  isDisabled: boolean;
}

export function KeyRenewalSwitch({
  renewal,
  isDisabled,
}: KeyRenewalSwitchProps) {
  const { t } = useTranslation('biometrics');
  const { name, icon } = useBiometry();

  return renewal.isOffered ? (
    <RowGroup>
      <SwitchRow
        title={t('renew', { name })}
        leading={<IconBadge icon={icon} />}
        isOn={renewal.isSelected}
        isDisabled={isDisabled}
        onChange={renewal.setIsSelected}
      />
    </RowGroup>
  ) : null;
}
