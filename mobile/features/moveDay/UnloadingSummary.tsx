import {
  buildUnloadingReport,
  formatCount,
  formatNumberRanges,
  listBoxRooms,
  type BoxDetails,
} from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, spacing } from '../../shared/theme';
import {
  Banner,
  Card,
  ColorDot,
  Icon,
  RowContent,
  RowGroup,
  Section,
  Sheet,
  Span,
  Text,
  Touchable,
} from '../../shared/ui';

const REPORT_GROUPS = [
  { key: 'onTruckBoxes', label: 'Still on the truck', icon: 'truck', color: 'accent' },
  { key: 'neverLoadedBoxes', label: 'Never loaded', icon: 'alert-triangle', color: 'warning' },
] as const;

function formatBoxNumbers(boxes: BoxDetails[]): string {
  const numbers = formatNumberRanges(boxes.map((box) => box.number));
  return `${boxes.length === 1 ? 'Box' : 'Boxes'} ${numbers}`;
}

function BoxesByRoom({ label, boxes }: { label: string; boxes: BoxDetails[] }): ReactElement {
  return (
    <Section label={`${label} · ${formatCount(boxes.length, 'box', 'boxes')}`}>
      <RowGroup>
        {listBoxRooms(boxes).map((room) => (
          <RowContent
            key={room.id}
            title={room.name}
            subtitle={formatBoxNumbers(boxes.filter((box) => box.roomId === room.id))}
            trailing={<ColorDot tint={room.color} size={12} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Names the boxes that have not arrived. Renders nothing until unloading starts. */
export function UnloadingSummary({ boxes }: { boxes: BoxDetails[] }): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const report = buildUnloadingReport(boxes);
  if (!report) return null;

  const groups = REPORT_GROUPS.filter(({ key }) => report[key].length > 0);
  if (groups.length === 0) {
    const isUnpacked = boxes.every((box) => box.status === 'unpacked');
    const title = isUnpacked ? 'All unpacked. Welcome home.' : 'Every box is off the truck';
    return <Banner icon="award" tint="green" title={title} style={styles.summary} />;
  }

  return (
    <>
      <Touchable
        accessibilityHint="Lists these boxes by room"
        onPress={() => setIsSheetOpen(true)}
        style={styles.summary}
      >
        <Card style={styles.card}>
          <View style={styles.lines}>
            {groups.map(({ key, label, icon, color }) => (
              <View key={key} style={styles.line}>
                <Icon name={icon} size={16} color={color} />
                <Text
                  variant="detail"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.4}
                  style={styles.text}
                >
                  <Span weight="semibold" color={color}>
                    {label}:
                  </Span>{' '}
                  {formatBoxNumbers(report[key])}
                </Text>
              </View>
            ))}
          </View>
          <Icon name="chevron-up" size={18} color="onSurfaceVariant" />
        </Card>
      </Touchable>
      <Sheet title="Not here yet" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        {groups.map(({ key, label }) => (
          <BoxesByRoom key={key} label={label} boxes={report[key]} />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { marginHorizontal: GUTTER, marginTop: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
