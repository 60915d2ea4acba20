import { memo, type ReactElement, type Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { LiveText } from './LiveText';
import { isRightToLeft } from './text-direction';
import type { ColorName } from './theme/colors';
import { useColors } from './theme/theme';
import { FONT_FAMILIES, TEXT_PRESETS, type TextPreset } from './theme/typography';

interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: ColorName;
  /** For the sans presets. */
  isStrong?: boolean;
  /** For figures that change or line up. */
  isTabular?: boolean;
  isCentered?: boolean;
  /** The text that decides the direction when `children` is not a string. */
  directionText?: string;
  ref?: Ref<NativeText>;
}

// A large title is legible long before body text is, and would otherwise break inside words.
const LARGE_TITLE_MAX_FONT_SCALE = 1.4;

export const Text = memo(function Text({
  preset = 'body',
  color = 'text',
  isStrong = false,
  isTabular = false,
  isCentered = false,
  directionText,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  const text = directionText ?? textProps.children;
  const isLive = textProps.role === 'alert' || textProps['aria-live'] === 'polite';
  const BaseText = isLive ? LiveText : NativeText;
  return (
    <BaseText
      maxFontSizeMultiplier={preset === 'largeTitle' ? LARGE_TITLE_MAX_FONT_SCALE : undefined}
      {...textProps}
      style={[
        TEXT_PRESETS[preset],
        { color: colors[color] },
        preset === 'title' && textProps.numberOfLines !== undefined && styles.descenderPadding,
        isStrong && styles.strong,
        isTabular && styles.tabular,
        typeof text === 'string' && isRightToLeft(text) && styles.rightToLeft,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  // Text with numberOfLines is clipped to its box, which the descenders of a title exceed.
  descenderPadding: { paddingBottom: 2 },
  strong: { fontFamily: FONT_FAMILIES.sansSemibold },
  tabular: { fontVariant: ['tabular-nums'] },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  centered: { textAlign: 'center' },
});
