import { isSameDay } from 'date-fns/isSameDay';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { formatRelativeDay } from '../../utils/dates';
import { AppText } from '../AppText';
import type { ItemNeighbours } from './PagedList';
import { RowGroup } from './RowGroup';

interface TimedItem {
  createdAt: string;
}

interface DayGroupItemProps
  extends PropsWithChildren, ItemNeighbours<TimedItem> {
  item: TimedItem;
  /** Shown opposite the day's name. */
  daySummary?: string;
}

/** A row of a list with one panel for each day. A day's first row is preceded by its heading. */
export function DayGroupItem({
  item,
  previousItem,
  nextItem,
  daySummary,
  children,
}: DayGroupItemProps) {
  const { tw } = useTheme();
  const isOnSameDay = (other?: TimedItem) =>
    other !== undefined && isSameDay(item.createdAt, other.createdAt);
  const isFirstOfDay = !isOnSameDay(previousItem);

  return (
    <View>
      {isFirstOfDay && (
        <View
          style={tw.style(
            'flex-row flex-wrap justify-between gap-x-3 px-1 pb-2',
            previousItem !== undefined && 'pt-5'
          )}
        >
          <AppText role="heading" variant="caption" color="text-muted">
            {formatRelativeDay(item.createdAt)}
          </AppText>
          {daySummary !== undefined && (
            <AppText
              variant="caption"
              color="text-muted"
              style={tw`tabular-nums`}
            >
              {daySummary}
            </AppText>
          )}
        </View>
      )}
      <RowGroup isFirst={isFirstOfDay} isLast={!isOnSameDay(nextItem)}>
        {children}
      </RowGroup>
    </View>
  );
}
