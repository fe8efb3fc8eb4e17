import type { RoomColor } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARDBOARD_COLORS, COLORS } from '../../shared/theme';
import { Text } from '../../shared/ui';

interface BoxTileProps {
  /** Undefined leaves the tile blank. */
  number: number | undefined;
  /** Undefined draws uncolored tape. */
  roomColor: RoomColor | undefined;
  /** The width in points. */
  size?: number;
}

const BOX_TILE_SIZE = 52;

/** Decorative: the enclosing control names the box and its room. */
export function BoxTile({ number, roomColor, size = BOX_TILE_SIZE }: BoxTileProps): ReactElement {
  const digitCount = String(number).length;
  const fontSize = Math.round(size * Math.min(0.4, 1.3 / digitCount));
  // The cardboard is light in both schemes, so the tape always takes the light palette.
  const tapeColor = roomColor ? COLORS.light[roomColor] : CARDBOARD_COLORS.tape;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size * 0.92, borderRadius: size * 0.2 }]}
    >
      <View style={styles.lid} />
      <View style={[styles.tape, { backgroundColor: tapeColor }]} />
      <View style={styles.side}>
        <Text
          weight="bold"
          maxFontSizeMultiplier={1}
          style={[styles.number, { fontSize, lineHeight: fontSize * 1.25 }]}
        >
          {number}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', backgroundColor: CARDBOARD_COLORS.side },
  lid: { height: '22%', backgroundColor: CARDBOARD_COLORS.lid },
  tape: {
    position: 'absolute',
    left: '36%',
    width: '28%',
    height: '32%',
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
  side: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  number: { color: CARDBOARD_COLORS.number },
});
