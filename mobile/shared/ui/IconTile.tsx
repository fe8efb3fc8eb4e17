import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useColors, type Tint } from '../theme';
import { Icon, type IconName } from './Icon';

export interface IconTileProps {
  icon: IconName;
  tint: Tint;
}

export const ICON_TILE_SIZE = 36;

export function IconTile({ icon, tint }: IconTileProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tint}Container`] }]}>
      <Icon name={icon} size={18} color={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    borderRadius: radii.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
