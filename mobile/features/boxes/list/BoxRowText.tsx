import { BOX_STATUS_LABELS, type BoxDetails, type BoxStatus } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, spacing, type Tint } from '../../../shared/theme';
import { Span, Tag, Text } from '../../../shared/ui';
import { DUPLICATE_NUMBER_LABEL, type BoxRowContent } from './boxRowContent';

interface BoxRowTextProps {
  box: BoxDetails;
  content: BoxRowContent;
  /** Undefined hides the status tag. */
  status: BoxStatus | undefined;
}

const STATUS_TINTS: Record<BoxStatus, Tint> = {
  packed: 'green',
  loaded: 'blue',
  unloaded: 'violet',
  inRoom: 'teal',
  unpacked: 'gray',
};

/** Below this window width, divided by the font scale, the status tag follows the title. */
const STATUS_COLUMN_BREAKPOINT = 360;

export function BoxRowText({ box, content, status }: BoxRowTextProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasStatusColumn = width / fontScale >= STATUS_COLUMN_BREAKPOINT;
  const statusTag = status && <Tag label={BOX_STATUS_LABELS[status]} tint={STATUS_TINTS[status]} />;
  return (
    <>
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" style={styles.title}>
            {content.title.map(({ text, isMatch }, index) =>
              isMatch ? (
                <Span key={index} testID={`match-${text}`} color="accent" style={styles.highlight}>
                  {text}
                </Span>
              ) : (
                text
              ),
            )}
          </Text>
          {box.fragile && <Tag label="Fragile" tint="orange" />}
          {!hasStatusColumn && statusTag}
        </View>
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {content.subtitle}
        </Text>
        {box.hasDuplicateNumber && (
          <Text variant="caption" weight="semibold" color="danger">
            {DUPLICATE_NUMBER_LABEL}
          </Text>
        )}
      </View>
      {hasStatusColumn && statusTag}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: 2,
  },
  // A ligature would extend the highlight to the next letter.
  title: { maxWidth: '100%', fontVariant: ['no-common-ligatures'] },
  highlight: { backgroundColor: colors.accentContainer },
}));
