import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useIsOffline } from '../../../api';
import {
  ActionSheet,
  AppText,
  ConfirmSheet,
  IconBadge,
  ListRow,
  Pill,
} from '../../../components';
import { useDisclosure } from '../../../hooks';
import { useTheme } from '../../../theme';
import { formatShortDate } from '../../../utils/dates';
import { useChangeToken } from '../hooks/useCardTokens';
import type { CardToken } from '../hooks/useCardTokens';
import { getDeviceName, getWalletName } from '../tokenLabels';

const DEVICE_ICONS = {
  phone: Smartphone,
  watch: Watch,
  other: TabletSmartphone,
};
const STATUS_COLORS = {
  active: 'success',
  suspended: 'warning',
  resuming: 'accent',
  blocked: 'warning',
  deleted: 'text-muted',
} as const;

interface TokenRowProps {
  token: CardToken;
}

/** A device that has the card, with a sheet that suspends, resumes or removes it. */
export function TokenRow({ token }: TokenRowProps) {
  const { t } = useTranslation('phoneWallets', { keyPrefix: 'devices' });
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const actionSheet = useDisclosure();
  const removalSheet = useDisclosure();
  const { mutate, isPending } = useChangeToken(token);
  const { status } = token;
  const name = getDeviceName(token);
  const toggleAction =
    status === 'suspended'
      ? { label: t('resume'), icon: Play, onSelect: () => mutate('resumed') }
      : {
          label: t('suspend'),
          icon: Pause,
          onSelect: () => mutate('suspended'),
        };

  return (
    <>
      <ListRow
        title={name}
        maxTitleLines={2}
        subtitle={t('subtitle', {
          wallet: getWalletName(token.wallet),
          date: formatShortDate(token.createdAt),
        })}
        leading={<IconBadge icon={DEVICE_ICONS[token.deviceType]} />}
        trailing={
          isPending ? (
            <ActivityIndicator color={colors['text-muted']} />
          ) : (
            <Pill
              label={t(`statuses.${status}`)}
              color={STATUS_COLORS[status]}
            />
          )
        }
        isDisabled={isPending}
        onPress={actionSheet.open}
      />
      <ActionSheet
        title={name}
        isVisible={actionSheet.isOpen}
        onClose={actionSheet.close}
        isDisabled={isOffline}
        actions={[
          toggleAction,
          {
            label: t('remove'),
            icon: Trash,
            color: 'danger',
            onSelect: removalSheet.open,
          },
        ]}
      >
        <AppText variant="paragraph" color="text-muted">
          {t(`explanations.${status}`)}
        </AppText>
      </ActionSheet>
      <ConfirmSheet
        title={t('removeTitle', { name })}
        message={t('removeMessage')}
        confirmLabel={t('removeConfirm')}
        isDestructive
        isVisible={removalSheet.isOpen}
        onClose={removalSheet.close}
        onConfirm={() => mutate('removed')}
      />
    </>
  );
}
