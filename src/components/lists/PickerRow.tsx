import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Keyboard, View } from 'react-native';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../buttons/Touchable';
import { useFieldError } from '../layout/FormScrollView';
import { DetailRow } from './DetailRow';

interface PickerRowProps {
  label: string;
  value: string;
  error?: string;
  isReadOnly?: boolean;
  onPress: () => void;
}

/** A DetailRow that opens a picker for its value. */
export function PickerRow({
  label,
  value,
  error,
  isReadOnly = false,
  onPress,
}: PickerRowProps) {
  const { colors, tw } = useTheme();
  const fieldRef = useFieldError(error);

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View ref={fieldRef}>
      {isReadOnly ? (
        <DetailRow label={label} value={value} valueColor="text-muted" />
      ) : (
        <Touchable
          aria-label={`${label}: ${value}`}
          onPress={handlePress}
          style={tw`min-h-11 flex-row items-center gap-1`}
        >
          <View style={tw`flex-1`}>
            <DetailRow label={label} value={value} />
          </View>
          <ChevronRight size={18} color={colors['text-muted']} />
        </Touchable>
      )}
      {error !== undefined && (
        <AppText variant="caption" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}
