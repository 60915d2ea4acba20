import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { PageBox } from '../../domain/parsed-document';
import { IconButton } from '../../ui/IconButton';
import { DARK_COLORS } from '../../ui/theme/colors';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import type { RenderedPage } from '../../use-cases/passage/render-source-pages';
import type { Size } from './page-transform';
import { usePageZoom } from './use-page-zoom';

const PAGE_MARGIN = SPACING.md;
const BUTTON_ZOOM_FACTOR = 1.5;
// Lets a highlight extend a little beyond its glyphs, in fractions of the page.
const HIGHLIGHT_OUTSET = 0.003;

interface ZoomablePageProps {
  page: RenderedPage;
  /** At least one, in reading order. */
  highlightBoxes: readonly PageBox[];
}

function fitPage(viewportSize: Size, aspectRatio: number): Size {
  const maxWidth = viewportSize.width - 2 * PAGE_MARGIN;
  const maxHeight = viewportSize.height - 2 * PAGE_MARGIN;
  const width = Math.max(0, Math.min(maxWidth, maxHeight * aspectRatio));
  return { width, height: width / aspectRatio };
}

function getBoxStyle([left, top, right, bottom]: PageBox, { width, height }: Size): ViewStyle {
  return {
    left: (left - HIGHLIGHT_OUTSET) * width,
    top: (top - HIGHLIGHT_OUTSET) * height,
    width: (right - left + 2 * HIGHLIGHT_OUTSET) * width,
    height: (bottom - top + 2 * HIGHLIGHT_OUTSET) * height,
  };
}

/** Fills the free height. The buttons are the alternative to pinching, and zoom towards the passage. */
export function ZoomablePage({ page, highlightBoxes }: ZoomablePageProps): ReactElement {
  const styles = useStyles();
  const [viewportSize, setViewportSize] = useState<Size>({ width: 0, height: 0 });
  const pageSize = fitPage(viewportSize, page.aspectRatio);
  const { gesture, animatedStyle, zoomToPoint } = usePageZoom({ viewportSize, pageSize });
  const [left, top, right, bottom] = highlightBoxes[0];
  const passageCenter = { x: (left + right) / 2, y: (top + bottom) / 2 };
  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`Page ${page.label} with the passage highlighted`}
          accessibilityHint="Choose Text to read the passage"
          onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
          style={styles.viewport}
        >
          <Animated.View style={[styles.page, pageSize, animatedStyle]}>
            {/* Android would otherwise decode the image at its unzoomed size. */}
            <Image source={{ uri: page.imageUri }} resizeMethod="none" style={StyleSheet.absoluteFill} />
            {highlightBoxes.map((box, index) => (
              <View key={index} style={[styles.highlight, getBoxStyle(box, pageSize)]} />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButtons}>
        <IconButton
          label="Zoom out"
          icon={ZoomOut}
          onPress={() => zoomToPoint(1 / BUTTON_ZOOM_FACTOR, passageCenter)}
        />
        <IconButton
          label="Zoom in"
          icon={ZoomIn}
          onPress={() => zoomToPoint(BUTTON_ZOOM_FACTOR, passageCenter)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.surfaceMuted },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  page: { boxShadow: '0 1px 6px rgba(0, 0, 0, 0.18)' },
  // The page is white in both themes, and this amber stays visible on it when translucent.
  highlight: { position: 'absolute', borderRadius: 2, backgroundColor: DARK_COLORS.warning, opacity: 0.3 },
  zoomButtons: {
    position: 'absolute',
    right: SPACING.xl,
    bottom: SPACING.lg,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: '0 2px 10px rgba(0, 0, 0, 0.22)',
  },
}));
