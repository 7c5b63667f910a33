import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, Surface } from '../../../components';
import { useTheme } from '../../../theme';
import {
  usePushPermission,
  useRequestPushPermission,
} from '../hooks/usePushPermission';

/** Opens the system prompt, which is shown only once. Hidden once the user has decided. */
export function PushPermissionPrompt() {
  const { t } = useTranslation('notifications');
  const { tw } = useTheme();
  const permission = usePushPermission();
  const request = useRequestPushPermission();
  if (permission !== 'undetermined') {
    return null;
  }
  return (
    <Surface style={tw`bg-accent-tint py-1.5`}>
      <ListRow
        title={t('prompt.title')}
        subtitle={t('prompt.message')}
        leading={<IconBadge icon={BellRing} />}
        isDisabled={request.isPending}
        onPress={request.mutate}
      />
    </Surface>
  );
}
