import { useState } from 'react';
import { View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { PaymentCard } from '../../../components';
import { addOpacity, themes, useTheme } from '../../../theme';

const ILLUSTRATION_SIZE = { width: 350, height: 310 };
const ILLUSTRATION_LAST4 = '4821';
const BACK_CARD_STYLE = {
  left: 30,
  top: 52,
  width: 284,
  transform: [{ rotate: '-14deg' }],
};
const FRONT_CARD_STYLE = {
  left: 24,
  top: 86,
  width: 306,
  transform: [{ rotate: '5deg' }],
  boxShadow: `0 14px 28px ${addOpacity(themes.dark.colors.black, 0.45)}`,
};

/** The two cards on Welcome, scaled to the height that the text leaves free. */
export function WelcomeCards() {
  const { tw } = useTheme();
  const [scale, setScale] = useState<number | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(
      Math.min(
        layout.width / ILLUSTRATION_SIZE.width,
        layout.height / ILLUSTRATION_SIZE.height
      )
    );
  }

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={tw`min-h-32 grow items-center justify-center`}
    >
      {scale !== null && (
        <View
          style={[tw`absolute`, ILLUSTRATION_SIZE, { transform: [{ scale }] }]}
        >
          <View style={[tw`absolute`, BACK_CARD_STYLE]}>
            <PaymentCard type="physical" last4={null} />
          </View>
          <View style={[tw`absolute rounded-card`, FRONT_CARD_STYLE]}>
            <PaymentCard type="virtual" last4={ILLUSTRATION_LAST4} />
          </View>
        </View>
      )}
    </View>
  );
}
