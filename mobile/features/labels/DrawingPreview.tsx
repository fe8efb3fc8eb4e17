import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';
import { CARDBOARD_COLORS, createThemedStyles, radii, spacing } from '../../shared/theme';
import { PRINT_COLORS, PRINT_FONT_FAMILY } from '../../shared/theme/printPalette';
import { Text } from '../../shared/ui';
import type { Drawing, Shape } from './drawing/drawing';

interface DrawingPreviewProps {
  drawing: Drawing;
  caption: string;
  variant: 'label' | 'sign';
}

function ShapeView({ shape }: { shape: Shape }): ReactElement {
  switch (shape.type) {
    case 'rect': {
      const { type, ...attributes } = shape;
      return <Rect {...attributes} />;
    }
    case 'path': {
      const { type, ...attributes } = shape;
      return <Path {...attributes} />;
    }
    case 'text': {
      const { type, text, ...attributes } = shape;
      return (
        <SvgText {...attributes} fontFamily={PRINT_FONT_FAMILY}>
          {text}
        </SvgText>
      );
    }
  }
}

export function DrawingPreview({ drawing, caption, variant }: DrawingPreviewProps): ReactElement {
  const styles = useStyles();
  const { width, height, description, shapes } = drawing;
  return (
    <View style={styles.preview}>
      <View
        accessible
        role="img"
        aria-label={description}
        style={[styles.background, styles[`${variant}Background`]]}
      >
        {variant === 'label' && <View style={styles.tape} />}
        <View style={[styles.paper, styles[variant]]}>
          <View style={{ aspectRatio: width / height }}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
              {shapes.map((shape, index) => (
                <ShapeView key={index} shape={shape} />
              ))}
            </Svg>
          </View>
        </View>
      </View>
      <Text variant="label" color="onSurfaceVariant" align="center" aria-live="polite">
        {caption}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { gap: spacing.sm },
  background: { alignItems: 'center', padding: spacing.lg, borderRadius: radii.panel },
  labelBackground: { backgroundColor: CARDBOARD_COLORS.side },
  signBackground: { backgroundColor: colors.outline },
  tape: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 56,
    backgroundColor: CARDBOARD_COLORS.lid,
  },
  paper: { width: '100%', borderRadius: radii.tag, backgroundColor: PRINT_COLORS.paper },
  label: { maxWidth: 300 },
  sign: { maxWidth: 220, padding: spacing.md },
}));
