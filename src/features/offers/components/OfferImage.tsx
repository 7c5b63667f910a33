import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { addOpacity, useTheme } from '../../../theme';
import { CATEGORY_BADGES } from '../offerCategories';
import type { Offer } from '../types';

interface OfferImageProps {
  offer: Offer;
  iconSize: number;
  style: StyleProp<ViewStyle>;
}

/** The category's icon shows while the image loads, and if it is missing or fails. */
export function OfferImage({
  offer: { category, imageUrl },
  iconSize,
  style,
}: OfferImageProps) {
  const { colors, tints, tw } = useTheme();
  // The list recycles rows, so a boolean would carry over to another offer.
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const { icon: Icon, color } = CATEGORY_BADGES[category];

  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center overflow-hidden`,
        { backgroundColor: addOpacity(tints[color]) },
        style,
      ]}
    >
      {loadedUrl !== imageUrl && (
        <Icon size={iconSize} color={colors[color]} strokeWidth={1.6} />
      )}
      {imageUrl !== null && (
        <Image
          key={imageUrl}
          source={{ uri: imageUrl }}
          onLoad={() => setLoadedUrl(imageUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
