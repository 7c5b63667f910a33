import { View } from 'react-native';
import { AppText, Touchable } from '../../../../components';
import { useIsLargeText } from '../../../../hooks';
import { useTheme } from '../../../../theme';
import { DEFAULT_WEIGHT_TEXT } from '../../expenseDraft';
import type { DraftShare } from '../../expenseDraft';
import { useDraft } from '../../hooks/useExpenseForm';
import { getShortLabel } from '../../memberLabels';
import type { MemberDirectory } from '../../types';
import { MemberAvatar } from '../MemberAvatar';
import { describeShare } from './describeShare';

interface ShareToggleProps {
  group: MemberDirectory;
  share: DraftShare;
  onChange: (share: DraftShare) => void;
}

/** Includes a member in an equal split, or leaves them out. */
export function ShareToggle({ group, share, onChange }: ShareToggleProps) {
  const { tw } = useTheme();
  const draft = useDraft();
  const isLargeText = useIsLargeText();
  const { memberId } = share;
  const isIncluded = share.text !== '';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isIncluded}
      onPress={() =>
        onChange({ memberId, text: isIncluded ? '' : DEFAULT_WEIGHT_TEXT })
      }
      style={tw.style(
        'max-w-1/2 items-center px-1',
        isLargeText ? 'min-w-1/2' : 'min-w-1/4'
      )}
    >
      <View
        style={tw.style(
          'mb-1 rounded-full border-2',
          isIncluded ? 'border-accent' : 'border-transparent opacity-40'
        )}
      >
        <MemberAvatar group={group} memberId={memberId} size={44} />
      </View>
      <AppText
        variant="label"
        color={isIncluded ? 'text' : 'text-muted'}
        numberOfLines={1}
      >
        {getShortLabel(group, memberId)}
      </AppText>
      <AppText
        variant="caption"
        color="text-muted"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {describeShare(share, draft)}
      </AppText>
    </Touchable>
  );
}
