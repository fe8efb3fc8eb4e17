import type { LabelSheet } from '@boxturtle/domain';
import times from 'lodash/times';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../shared/theme';
import { Card, Text, Touchable } from '../../shared/ui';

interface StartCellPickerProps {
  sheet: LabelSheet;
  labelCount: number;
  startIndex: number;
  onChange: (startIndex: number) => void;
}

/** The first page of `sheet`, with the cells that will be printed highlighted. */
export function StartCellPicker({
  sheet,
  labelCount,
  startIndex,
  onChange,
}: StartCellPickerProps): ReactElement {
  const styles = useStyles();

  const renderCell = (cellIndex: number): ReactElement => {
    const isStart = cellIndex === startIndex;
    const isPrinted = cellIndex >= startIndex && cellIndex < startIndex + labelCount;
    const textColor = isPrinted ? 'accent' : 'onSurfaceVariant';
    return (
      <Touchable
        key={cellIndex}
        role="radio"
        aria-label={`Start at label ${cellIndex + 1}`}
        aria-checked={isStart}
        onPress={() => onChange(cellIndex)}
        style={[
          styles.cell,
          isPrinted ? styles.printedCell : styles.blankCell,
          isStart && styles.startCell,
        ]}
      >
        <Text variant="label" weight="semibold" color={isStart ? 'onAccent' : textColor}>
          {cellIndex + 1}
        </Text>
      </Touchable>
    );
  };

  return (
    <Card style={styles.card}>
      <View style={styles.description}>
        <Text variant="rowTitle">Used part of a sheet?</Text>
        <Text variant="detail" color="onSurfaceVariant">
          Tap the first unused label to start there.
        </Text>
      </View>
      <View role="radiogroup" aria-label="First label to print" style={styles.grid}>
        {times(sheet.rowCount, (rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {times(sheet.columnCount, (columnIndex) =>
              renderCell(rowIndex * sheet.columnCount + columnIndex),
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  description: { flexGrow: 1, flexBasis: 120, gap: spacing.xs },
  grid: { flexGrow: 1, flexBasis: 160, gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tag,
    borderWidth: 1,
  },
  blankCell: { borderStyle: 'dashed', borderColor: colors.controlOutline },
  printedCell: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  startCell: { backgroundColor: colors.accent },
}));
