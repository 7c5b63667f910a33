import Globe from 'lucide-react-native/icons/globe';
import { useEffect } from 'react';
import { EmptyState } from '../../src/components';
import type { WebPageProps } from '../../src/services';

export function WebPageStandIn({ url, onLoad }: WebPageProps) {
  useEffect(() => onLoad(), [onLoad]);
  return (
    <EmptyState
      icon={Globe}
      title="A phone shows this page here"
      message={url}
    />
  );
}
