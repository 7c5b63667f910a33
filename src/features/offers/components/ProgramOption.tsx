import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, IconBadge, ListRow, Surface } from '../../../components';
import { useTheme } from '../../../theme';
import type { ColorName } from '../../../theme';

interface ProgramOptionProps extends PropsWithChildren {
  icon: LucideIcon;
  color: ColorName;
  name: string;
  eligibility: string;
  benefits: readonly string[];
  statusPill: ReactNode;
}

/** Describes a card type. `children` are its action, or the reason that it has none. */
export function ProgramOption({
  icon,
  color,
  name,
  eligibility,
  benefits,
  statusPill,
  children,
}: ProgramOptionProps) {
  const { colors, tw } = useTheme();

  return (
    <Surface style={tw`gap-3.5 pt-1.5`}>
      <View style={tw`gap-1.5`}>
        <ListRow
          title={name}
          subtitle={eligibility}
          leading={<IconBadge icon={icon} color={color} />}
          trailing={statusPill}
        />
        {benefits.map((benefit) => (
          <View key={benefit} style={tw`flex-row items-center gap-3`}>
            <View style={tw`w-10 items-center`}>
              <Check size={18} color={colors[color]} />
            </View>
            <AppText variant="paragraph" style={tw`flex-1`}>
              {benefit}
            </AppText>
          </View>
        ))}
      </View>
      {children}
    </Surface>
  );
}
