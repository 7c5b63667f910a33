import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import {
  AppText,
  AppTextInput,
  IconButton,
  ListRow,
  inputPresets,
  useFieldError,
  useFittedFontSize,
} from '../../../components';
import { useIsLargeText } from '../../../hooks';
import { textStyles, tw } from '../../../theme';
import { PersonAvatar, getPersonLabel } from '../../send';
import type { Participant } from '../splitDraft';

// The input's horizontal padding, in characters.
const PADDING_CHARACTER_COUNT = 2;
const MIN_WIDTH_FOR_AVATAR_AND_INPUT = 360;

interface ParticipantRowProps {
  participant: Participant;
  isOwner: boolean;
  /** The formatted share of an equal split. */
  shareText?: string;
  error?: string;
  /** Widens the input in place of the avatar. */
  hasLongAmount?: boolean;
  /** Makes the share editable, for a custom split. */
  onAmountTextChange?: (text: string) => void;
  onRemove: () => void;
}

export function ParticipantRow({
  participant,
  isOwner,
  shareText,
  error,
  hasLongAmount = false,
  onAmountTextChange,
  onRemove,
}: ParticipantRowProps) {
  const { t } = useTranslation('splits');
  const name = isOwner ? t('you') : getPersonLabel(participant);
  const fieldRef = useFieldError(error);
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const hasWideInput = hasLongAmount || isLargeText;
  const showsAvatar =
    !onAmountTextChange ||
    (!hasWideInput && width >= MIN_WIDTH_FOR_AVATAR_AND_INPUT);
  const { fontSize, onLayout } = useFittedFontSize(
    participant.amountText.length + PADDING_CHARACTER_COUNT,
    textStyles[isLargeText ? 'title' : 'input'].fontSize
  );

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
              <AppTextInput
                {...inputPresets.amount}
                aria-label={t('create.shareOf', { name })}
                accessibilityHint={error}
                value={participant.amountText}
                placeholder="0"
                returnKeyType="done"
                selectTextOnFocus
                allowFontScaling={false}
                onChangeText={onAmountTextChange}
                onLayout={onLayout}
                style={[
                  tw`h-11 rounded-control border bg-background px-2 text-right`,
                  hasLongAmount ? tw`w-28` : tw`w-22`,
                  isLargeText && tw`h-14 w-52`,
                  error ? tw`border-danger` : tw`border-border`,
                  { fontSize },
                ]}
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
      {error !== undefined && (
        <AppText
          variant="caption"
          color="danger"
          style={tw.style('pb-1', !isLargeText && 'pr-8 text-right')}
        >
          {error}
        </AppText>
      )}
    </View>
  );
}
