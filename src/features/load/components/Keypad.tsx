import Delete from 'lucide-react-native/icons/delete';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Touchable } from '../../../components';
import { useServices } from '../../../services';
import { fonts, useTheme } from '../../../theme';
import { KEYPAD_ROWS } from '../keypadInput';
import type { KeypadKey } from '../keypadInput';

interface KeypadProps {
  isDisabled: boolean;
  onKeyPress: (key: KeypadKey) => void;
}

/** A numeric keypad whose rows stretch to fill the screen's remaining height. */
export function Keypad({ isDisabled, onKeyPress }: KeypadProps) {
  const { t } = useTranslation('load');
  const { colors, tw } = useTheme();
  const { hapticPlayer } = useServices();
  const spokenLabels: Partial<Record<KeypadKey, string>> = {
    '.': t('keypad.decimalPoint'),
    'delete': t('keypad.delete'),
  };

  function handlePress(key: KeypadKey): void {
    hapticPlayer.playHaptic('keyPress');
    onKeyPress(key);
  }

  function renderKey(key: KeypadKey) {
    return (
      <Touchable
        key={key}
        aria-label={spokenLabels[key]}
        isDisabled={isDisabled}
        onPress={() => handlePress(key)}
        style={tw`min-h-11 flex-1 items-center justify-center`}
      >
        {key === 'delete' ? (
          <Delete size={26} color={colors.text} />
        ) : (
          <AppText variant="title" style={{ fontFamily: fonts.medium }}>
            {key}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <View style={tw`max-h-80 grow-3`}>
      {KEYPAD_ROWS.map((keys) => (
        <View key={keys[0]} style={tw`grow flex-row`}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}
