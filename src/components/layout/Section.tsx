import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { TextButton } from '../buttons/TextButton';
import type { TextButtonProps } from '../buttons/TextButton';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: TextButtonProps;
}

export function Section({ title, action, children }: SectionProps) {
  const { tw } = useTheme();

  return (
    <View>
      <View style={tw`min-h-11 flex-row items-center justify-between gap-3`}>
        <AppText role="heading" variant="section" style={tw`shrink py-2`}>
          {title}
        </AppText>
        {action && (
          <TextButton spokenLabel={`${action.label}: ${title}`} {...action} />
        )}
      </View>
      <View style={tw`gap-3`}>{children}</View>
    </View>
  );
}
