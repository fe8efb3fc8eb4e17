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

/** The status tag wraps below the text when the text would be narrower than this. */
const MIN_TEXT_WIDTH = 84;

export function BoxRowText({ box, content, status }: BoxRowTextProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" style={styles.title}>
            {content.title.map(({ text, isMatch }, index) =>
              isMatch ? (
                <Span key={index} color="accent" style={styles.highlight}>
                  {text}
                </Span>
              ) : (
                text
              ),
            )}
          </Text>
          {box.fragile && <Tag label="Fragile" tint="orange" />}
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
      {status && <Tag label={BOX_STATUS_LABELS[status]} tint={STATUS_TINTS[status]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  // A ligature would extend the highlight to the next letter.
  title: { maxWidth: '100%', fontVariant: ['no-common-ligatures'] },
  highlight: { backgroundColor: colors.accentContainer },
}));
