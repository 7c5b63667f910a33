import Globe from 'lucide-react-native/icons/globe';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../src/api';
import { EmptyState } from '../../src/components';
import type { WebPageProps } from '../../src/services';
import { useTheme } from '../../src/theme';

/** Fails to load while the app is offline. */
export function WebPageStandIn({ url, onLoad, onError }: WebPageProps) {
  const { tw } = useTheme();
  const onSettled = useIsOffline() ? onError : onLoad;
  useEffect(() => onSettled(), [onSettled]);
  return (
    <View style={tw`px-5`}>
      <EmptyState
        icon={Globe}
        title="A phone shows this page here"
        message={url}
      />
    </View>
  );
}
