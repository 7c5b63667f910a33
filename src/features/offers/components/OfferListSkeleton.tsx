import { View } from 'react-native';
import { Skeleton, Surface } from '../../../components';
import { useTheme } from '../../../theme';

const ROW_COUNT = 4;

export function OfferListSkeleton() {
  const { tw } = useTheme();

  return (
    <View style={tw`gap-2.5`}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Surface key={index} style={tw`flex-row items-center gap-3 p-2.5`}>
          <Skeleton style={tw`size-19 rounded-control`} />
          <View style={tw`flex-1 gap-2`}>
            <Skeleton style={tw`h-3 w-2/5`} />
            <Skeleton style={tw`h-4 w-4/5`} />
            <Skeleton style={tw`h-3 w-1/3`} />
          </View>
        </Surface>
      ))}
    </View>
  );
}
