import type { ReactElement } from 'react';
import {
  PixelRatio,
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  FONT_FAMILIES,
  TEXT_STYLES,
  useColors,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../theme';

interface SpanProps extends NativeTextProps {
  color?: ColorName;
  weight?: FontWeight;
}

export interface TextProps extends SpanProps {
  variant?: TextVariant;
  align?: 'center' | 'right';
  /** Gives all digits the same width; use for amounts and counts. */
  isTabular?: boolean;
}

/** The system font scale enlarges text up to this size, so that a heading's words still fit. */
const MAX_SCALED_FONT_SIZE = 40;

/** Text nested in a `Text`; it inherits what it does not set. */
export function Span({ color, weight, style, ...props }: SpanProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        color && { color: colors[color] },
        style,
        weight && { fontFamily: FONT_FAMILIES[weight] },
      ]}
    />
  );
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  align,
  isTabular = false,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactElement {
  const textStyle = TEXT_STYLES[variant];
  const maxFontScale =
    maxFontSizeMultiplier ?? Math.max(MAX_SCALED_FONT_SIZE / textStyle.fontSize, 1);
  const fontScale = props.allowFontScaling === false ? 1 : PixelRatio.getFontScale();
  // Android scales lineHeight beyond maxFontSizeMultiplier. With adjustsFontSizeToFit, iOS selects
  // the minimum font size whenever rounding makes the frame shorter than lineHeight.
  const hasIntrinsicLineHeight = props.adjustsFontSizeToFit || fontScale > maxFontScale;
  return (
    <Span
      maxFontSizeMultiplier={maxFontScale}
      // React Native maps aria-live on a View, but not on a Text.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      {...props}
      color={color}
      style={[
        textStyle,
        align && { textAlign: align },
        isTabular && styles.tabular,
        style,
        hasIntrinsicLineHeight && styles.intrinsicLineHeight,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  intrinsicLineHeight: { lineHeight: undefined },
});
