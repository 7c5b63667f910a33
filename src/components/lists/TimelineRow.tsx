import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { tw } from '../../theme';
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
}

/** A step in a RowGroup, with a line from the step above. */
export function TimelineRow({
  icon,
  color,
  isComplete = true,
  isFirst = false,
  ...rowProps
}: TimelineRowProps) {
  return (
    <View accessible>
      {!isFirst && (
        <View
          style={tw`absolute -top-1.5 left-[19px] h-3 w-0.5 rounded-full bg-white/25`}
        />
      )}
      <ListRow
        {...rowProps}
        titleColor={isComplete ? 'text' : 'text-muted'}
        leading={
          <IconBadge icon={icon} color={isComplete ? color : 'text-muted'} />
        }
      />
    </View>
  );
}
