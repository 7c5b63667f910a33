import { View } from 'react-native';
import { Skeleton, SkeletonRows } from '../../../components';
import { useTheme } from '../../../theme';

/** The shape of the sections below the balance. */
export function HomeSkeleton() {
  const { tw } = useTheme();

  return (
    <>
      <View style={tw`h-19 flex-row gap-2`}>
        <Skeleton style={tw`flex-1 rounded-2xl`} />
        <Skeleton style={tw`flex-1 rounded-2xl`} />
        <Skeleton style={tw`flex-1 rounded-2xl`} />
      </View>
      <Skeleton style={tw`mt-3 h-5 w-20`} />
      <SkeletonRows />
    </>
  );
}
