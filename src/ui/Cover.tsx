import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { COVER_COLORS, COVER_TEXT_COLOR } from './theme/colors';

export const COVER_ASPECT_RATIO = 0.7;

// Below this width a generated cover has no room for legible text.
const MIN_TITLED_WIDTH = 30;

interface CoverProps {
  title: string;
  /** A hex hash, which selects the color of a generated cover. */
  hash: string;
  imageUri?: string;
  width: number;
}

/** Returns the font size as a fraction of the cover's width, reduced so that a long word fits on one line. */
function getTitleSizeRatio(title: string): number {
  const longestWordLength = Math.max(...title.split(/\s/).map((word) => word.length));
  return Math.max(0.095, Math.min(0.145, 1.25 / longestWordLength));
}

/** A book cover: the image where there is one, otherwise generated from the title. Decorative. */
export function Cover({ title, hash, imageUri, width }: CoverProps): ReactElement {
  const backgroundColor = COVER_COLORS[Number.parseInt(hash.slice(0, 8), 16) % COVER_COLORS.length];
  const fontSize = width * getTitleSizeRatio(title);
  const borderRadius = Math.min(6, width * 0.1);
  return (
    <View
      aria-hidden
      style={[styles.cover, { width, height: width / COVER_ASPECT_RATIO, borderRadius, backgroundColor }]}
    >
      <View style={[styles.clip, { borderRadius }]}>
        {width >= MIN_TITLED_WIDTH && (
          <Text
            preset="rowTitle"
            allowFontScaling={false}
            numberOfLines={5}
            style={[styles.title, { fontSize, lineHeight: fontSize * 1.28, marginTop: width * 0.17 }]}
          >
            {title}
          </Text>
        )}
        {imageUri !== undefined && (
          <Image source={{ uri: imageUri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
        )}
        <View style={[styles.spine, { width: Math.min(5, width * 0.07) }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The second shadow outlines a white page on a white card.
  cover: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.28), 0 0 0 0.5px rgba(0, 0, 0, 0.2)' },
  clip: { flex: 1, overflow: 'hidden' },
  title: { marginLeft: '16%', marginRight: '5%', color: COVER_TEXT_COLOR },
  spine: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: 'rgba(0, 0, 0, 0.16)' },
});
