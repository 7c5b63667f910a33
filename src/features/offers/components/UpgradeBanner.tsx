import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, BrandPanel } from '../../../components';
import { themes } from '../../../theme';
import { CATEGORY_BADGES } from '../offerCategories';

// The tiles form an arc.
const TILES = [
  { category: 'stays', color: 'accommodation', rotate: '-16deg', offset: 18 },
  { category: 'food', color: 'food', rotate: '-8deg', offset: 5 },
  { category: 'flights', color: 'white', rotate: '0deg', offset: 0 },
  { category: 'transport', color: 'transport', rotate: '8deg', offset: 5 },
  { category: 'entertainment', color: 'drinks', rotate: '16deg', offset: 18 },
] as const;

interface UpgradeBannerProps {
  message: string;
}

export function UpgradeBanner({ message }: UpgradeBannerProps) {
  const { t } = useTranslation('offers');
  const { colors, tw } = themes.dark;
  return (
    <BrandPanel style={tw`grow justify-center gap-1 py-7`}>
      <View aria-hidden style={tw`mb-9 flex-row justify-center gap-2`}>
        {TILES.map(({ category, color, rotate, offset }) => {
          const Icon = CATEGORY_BADGES[category].icon;
          return (
            <View
              key={category}
              style={[
                tw`aspect-square max-w-14 flex-1 items-center justify-center rounded-control`,
                {
                  backgroundColor: colors[color],
                  transform: [{ translateY: offset }, { rotate }],
                },
              ]}
            >
              <Icon size={26} color={colors['on-accent']} />
            </View>
          );
        })}
      </View>
      <AppText role="heading" variant="title" style={tw`text-center`}>
        {t('upgrade.title')}
      </AppText>
      <AppText variant="paragraph" style={tw`text-center`}>
        {message}
      </AppText>
    </BrandPanel>
  );
}
