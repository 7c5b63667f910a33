import { View } from 'react-native';
import { Skeleton, Surface } from '../../../components';
import { useTheme } from '../../../theme';

export function StudentIdSkeleton() {
  const { tw } = useTheme();

  return (
    <Surface style={tw`gap-6 p-5`}>
      <Skeleton style={tw`h-6 w-24`} />
      <View style={tw`flex-row items-center gap-4 py-3`}>
        <Skeleton style={tw`size-22 rounded-full`} />
        <View style={tw`flex-1 gap-2.5`}>
          <Skeleton style={tw`h-5 w-3/5`} />
          <Skeleton style={tw`h-3.5 w-4/5`} />
        </View>
      </View>
      <Skeleton style={tw`h-4`} />
      <Skeleton style={tw`h-4`} />
      <Skeleton style={tw`h-4`} />
      <Skeleton style={tw`size-56 self-center`} />
    </Surface>
  );
}
