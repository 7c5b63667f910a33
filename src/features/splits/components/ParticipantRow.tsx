import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WalletCurrency } from '../../../api';
import {
  AppText,
  IconButton,
  ListRow,
  useFieldError,
} from '../../../components';
import { useErrorAfterTyping, useIsLargeText } from '../../../hooks';
import { useTheme } from '../../../theme';
import { WALLET_CURRENCY_FORMATS } from '../../../utils/currencies';
import { PersonAvatar, getPersonLabel } from '../../send';
import type { Participant } from '../splitDraft';
import { ShareInput, useFitsAvatar } from './ShareInput';

interface ParticipantRowProps {
  participant: Participant;
  isOwner: boolean;
  /** The formatted share of an equal split. */
  shareText?: string;
  error?: string;
  currency: WalletCurrency;
  totalText: string;
  /** Makes the share editable, for a custom split. */
  onAmountTextChange?: (text: string) => void;
  onRemove: () => void;
}

export function ParticipantRow({
  participant,
  isOwner,
  shareText,
  error,
  currency,
  totalText,
  onAmountTextChange,
  onRemove,
}: ParticipantRowProps) {
  const { t } = useTranslation('splits');
  const { tw } = useTheme();
  const name = isOwner ? t('you') : getPersonLabel(participant);
  const shownError = useErrorAfterTyping(error, participant.amountText);
  const fieldRef = useFieldError(shownError);
  const isLargeText = useIsLargeText();
  const showsAvatar = useFitsAvatar(totalText) || !onAmountTextChange;

  return (
    <View ref={fieldRef}>
      <ListRow
        title={name}
        subtitle={shareText}
        leading={
          showsAvatar && (
            <PersonAvatar name={participant.name} isCurrentUser={isOwner} />
          )
        }
        trailing={
          <View style={tw`-mr-3 flex-row items-center`}>
            {onAmountTextChange && (
              <ShareInput
                label={t('create.shareOf', { name })}
                numberFormat={WALLET_CURRENCY_FORMATS[currency]}
                value={participant.amountText}
                totalText={totalText}
                error={shownError}
                onChangeText={onAmountTextChange}
              />
            )}
            <IconButton
              variant="plain"
              icon={X}
              label={
                isOwner ? t('create.removeMe') : t('create.remove', { name })
              }
              onPress={onRemove}
            />
          </View>
        }
      />
      {shownError !== undefined && (
        <AppText
          variant="caption"
          color="danger"
          style={tw.style('pb-1', !isLargeText && 'pr-8 text-right')}
        >
          {shownError}
        </AppText>
      )}
    </View>
  );
}
