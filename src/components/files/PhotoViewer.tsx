import type { UseQueryResult } from '@tanstack/react-query';
import { Image, ScrollView } from 'react-native';
import { tw } from '../../theme';
import { QueryContent } from '../states/QueryContent';
import { Skeleton } from '../states/Skeleton';

// Only iOS zooms a ScrollView.
const MAX_ZOOM_SCALE = 4;

interface PhotoViewerProps {
  /** Returns the photo's URI. */
  query: UseQueryResult<string>;
  label: string;
}

/** Fills a Screen that does not scroll. */
export function PhotoViewer({ query, label }: PhotoViewerProps) {
  return (
    <QueryContent
      query={query}
      skeleton={<Skeleton style={tw`aspect-3/4 w-full`} />}
    >
      {(uri) => (
        <ScrollView
          maximumZoomScale={MAX_ZOOM_SCALE}
          style={tw`-mx-5`}
          contentContainerStyle={tw`grow`}
        >
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            style={tw`flex-1`}
          />
        </ScrollView>
      )}
    </QueryContent>
  );
}
