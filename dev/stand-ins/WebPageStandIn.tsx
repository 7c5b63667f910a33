import Globe from 'lucide-react-native/icons/globe';
import { useEffect } from 'react';
import { useIsOffline } from '../../src/api';
import { EmptyState } from '../../src/components';
import type { WebPageProps } from '../../src/services';

/** Fails to load while the app is offline. */
export function WebPageStandIn({ url, onLoad, onError }: WebPageProps) {
  const onSettled = useIsOffline() ? onError : onLoad;
  useEffect(() => onSettled(), [onSettled]);
  return (
    <EmptyState
      icon={Globe}
      title="A phone shows this page here"
      message={url}
    />
  );
}
