import { View } from 'react-native';
import { useTheme } from '../../theme';
import { RowGroup } from '../lists/RowGroup';
import { Skeleton } from './Skeleton';

interface SkeletonRowsProps {
  rowCount?: number;
}

export function SkeletonRows({ rowCount = 4 }: SkeletonRowsProps) {
  const { tw } = useTheme();

  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={tw`h-15 flex-row items-center gap-3`}>
          <Skeleton style={tw`size-10`} />
          <View style={tw`flex-1 gap-2`}>
            <Skeleton style={tw`h-3.5 w-3/5`} />
            <Skeleton style={tw`h-3 w-2/5`} />
          </View>
          <Skeleton style={tw`h-3.5 w-14`} />
        </View>
      ))}
    </RowGroup>
  );
}
