import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { ListRow } from './ListRow';
import type { ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'isDisabled' | 'leading' | 'subtitle' | 'title'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is one switch, so the whole row is its touch target. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps) {
  const { tw } = useTheme();

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View
            style={tw.style(
              'w-[50px] rounded-full p-0.5',
              isOn ? 'items-end bg-accent' : 'bg-tint-text/25'
            )}
          >
            <View
              style={tw.style(
                'size-[26px] rounded-full',
                isOn ? 'bg-on-accent' : 'bg-white'
              )}
            />
          </View>
        }
      />
    </Touchable>
  );
}
