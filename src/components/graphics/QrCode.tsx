import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useTheme } from '../../theme';

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
}

export function QrCode({ value, label, size = 176 }: QrCodeProps) {
  const { colors, tw } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={tw`self-center rounded-card bg-white p-6`}
    >
      <QRCode
        value={value}
        size={size}
        color={colors.black}
        backgroundColor={colors.white}
      />
    </View>
  );
}
