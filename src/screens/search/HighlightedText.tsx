import type { ReactElement } from 'react';
import { Text as NativeText, type StyleProp, type TextStyle } from 'react-native';
import type { TextSegment } from '../../domain/search/highlights';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/colors';
import { createStyles } from '../../ui/theme/theme';

interface HighlightedTextProps {
  segments: readonly TextSegment[];
  color?: ColorName;
  numberOfLines?: number;
  style?: StyleProp<TextStyle>;
}

export function joinSegments(segments: readonly TextSegment[]): string {
  return segments.map((segment) => segment.text).join('');
}

/** Document text with the query's terms marked. */
export function HighlightedText({ segments, ...textProps }: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  return (
    <Text preset="documentText" directionText={joinSegments(segments)} {...textProps}>
      {segments.map(({ text, isHighlighted }, index) =>
        isHighlighted ? (
          <NativeText key={index} style={styles.highlight}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  highlight: { color: colors.text, backgroundColor: colors.highlight, borderRadius: 4 },
}));
