import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import type { ColorName } from '../../theme';
import { IconBadge } from '../graphics/IconBadge';
import { ListRow } from './ListRow';
import type { ListRowProps } from './ListRow';

interface TimelineRowProps extends Pick<
  ListRowProps,
  'subtitle' | 'title' | 'trailing'
> {
  icon: LucideIcon;
  color: ColorName;
  /** False mutes a step that has not happened yet. */
  isComplete?: boolean;
  isFirst?: boolean;
  isLast?: boolean;
}

/** A step in a RowGroup, with lines to the steps above and below. */
export function TimelineRow({
  icon,
  color,
  isComplete = true,
  isFirst = false,
  isLast = false,
  ...rowProps
}: TimelineRowProps) {
  const { tw } = useTheme();

  return (
    <View accessible>
      <ListRow
        {...rowProps}
        titleColor={isComplete ? 'text' : 'text-muted'}
        leading={
          // The negative margin extends the lines through the row's padding.
          <View style={tw`-my-2.5 items-center gap-1 self-stretch`}>
            <View
              style={tw.style('w-0.5 grow', !isFirst && 'bg-tint-text/25')}
            />
            <IconBadge icon={icon} color={isComplete ? color : 'text-muted'} />
            <View
              style={tw.style('w-0.5 grow', !isLast && 'bg-tint-text/25')}
            />
          </View>
        }
      />
    </View>
  );
}
