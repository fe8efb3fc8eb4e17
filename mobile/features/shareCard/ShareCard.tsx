import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Mascot } from '../../shared/artwork/Mascot';
import { ProgressIllustration } from '../../shared/artwork/ProgressIllustration';
import { COLORS, ColorSchemeContext, radii } from '../../shared/theme';
import { Text, type TextProps } from '../../shared/ui';
import type { ShareCardContent, ShareCardFigure } from './shareCardContent';

export const SHARE_CARD_PIXEL_SIZE = { width: 1080, height: 1350 };

/** The dimensions in this file apply at this width, and scale with the `width` prop. */
const BASE_WIDTH = 360;
const MAX_FIGURE_FONT_SIZE = 30;
/** The total length of the figures' values that fits one row at `MAX_FIGURE_FONT_SIZE`. */
const FIGURE_ROW_LENGTH = 14;

function getNameFontSize(moveName: string): number {
  if (moveName.length <= 12) return 44;
  return moveName.length <= 27 ? 34 : 26;
}

function getFigureFontSize(figures: ShareCardFigure[]): number {
  const totalLength = sumBy(figures, ({ value }) => value.length);
  return MAX_FIGURE_FONT_SIZE * Math.min(FIGURE_ROW_LENGTH / totalLength, 1);
}

function CardText({ fontSize, ...props }: TextProps & { fontSize: number }): ReactElement {
  const style = { fontSize, lineHeight: fontSize * 1.2 };
  return <Text {...props} allowFontScaling={false} style={style} />;
}

interface ShareCardProps {
  content: ShareCardContent;
  width: number;
}

/** Renders the same image in every color scheme and at every system font scale. */
export function ShareCard({ content, width }: ShareCardProps): ReactElement {
  const { announcement, moveName, dateText, figures, daysLeft, percentDone } = content;
  const scale = width / BASE_WIDTH;
  const badgePadding = { paddingHorizontal: 12 * scale, paddingVertical: 6 * scale };
  return (
    <ColorSchemeContext value="light">
      <View style={[styles.card, { width }]}>
        <ProgressIllustration
          width={width}
          percentDone={percentDone}
          hasTruck={daysLeft === 0}
          hasChimneySmoke={daysLeft < 0}
          hasBalloons
        >
          <View
            style={[styles.titles, { height: 236 * scale, padding: 24 * scale, gap: 6 * scale }]}
          >
            <View style={[styles.badge, badgePadding]}>
              <CardText fontSize={14 * scale} weight="semibold" color="onAccent">
                {announcement}
              </CardText>
            </View>
            <CardText fontSize={getNameFontSize(moveName) * scale} weight="bold" numberOfLines={4}>
              {moveName}
            </CardText>
            <CardText fontSize={16 * scale} weight="medium">
              {dateText}
            </CardText>
          </View>
        </ProgressIllustration>
        <View style={styles.figures}>
          {figures.map(({ value, label }) => (
            <View key={label} style={styles.figure}>
              <CardText fontSize={getFigureFontSize(figures) * scale} weight="bold">
                {value}
              </CardText>
              <CardText fontSize={14 * scale} color="onSurfaceVariant">
                {label}
              </CardText>
            </View>
          ))}
        </View>
        <View style={[styles.footer, { height: 44 * scale, gap: 6 * scale }]}>
          <Mascot width={28 * scale} />
          <CardText fontSize={13 * scale} weight="semibold" color="accent">
            Planned with Boxturtle
          </CardText>
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    aspectRatio: SHARE_CARD_PIXEL_SIZE.width / SHARE_CARD_PIXEL_SIZE.height,
    backgroundColor: COLORS.light.background,
  },
  titles: { justifyContent: 'center' },
  badge: {
    alignSelf: 'flex-start',
    borderRadius: radii.full,
    backgroundColor: COLORS.light.accent,
  },
  figures: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  figure: { alignItems: 'center' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.light.accentContainer,
  },
});
