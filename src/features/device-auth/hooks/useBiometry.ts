import { useQuery } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../api';
import { useServices } from '../../../services';

interface Biometry {
  /** True once the phone has reported that no face or fingerprint is set up. */
  isUnavailable: boolean;
  /** For use inside a sentence, such as "Face ID". */
  name: string;
  icon: LucideIcon;
}

/** Describes the phone's sensor. It is read again when the app returns from the phone's settings. */
export function useBiometry(): Biometry {
  const { t } = useTranslation('biometrics');
  const { biometricSigner } = useServices();
  const { data: biometryType } = useQuery({
    queryKey: queryKeys.biometryType,
    queryFn: () => biometricSigner.getBiometryType(),
  });
  return {
    isUnavailable: biometryType === null,
    name: t(`names.${biometryType ?? 'biometrics'}`),
    icon: biometryType === 'faceId' ? ScanFace : FingerprintPattern,
  };
}
