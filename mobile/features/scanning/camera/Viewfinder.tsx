import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, radii, spacing, useColors } from '../../../shared/theme';
import { Text } from '../../../shared/ui';

const MAX_VIEWFINDER_SIZE = 248;
const CORNERS_PATH =
  'M2 22v-8A12 12 0 0 1 14 2h8M78 2h8a12 12 0 0 1 12 12v8M98 78v8a12 12 0 0 1-12 12h-8M22 98h-8A12 12 0 0 1 2 86v-8';

/** Shows `hint` above corner marks, which shrink to the available height. */
export function Viewfinder({ hint }: { hint: string | undefined }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.viewfinder}>
      {hint !== undefined && (
        <View style={styles.hint}>
          <Text variant="label" color="onMedia" align="center" maxFontSizeMultiplier={1.4}>
            {hint}
          </Text>
        </View>
      )}
      <View aria-hidden style={styles.corners}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none" strokeLinecap="round">
          {/* The dark outline keeps the marks visible on a white label. */}
          <Path d={CORNERS_PATH} stroke={colors.mediaScrim} strokeWidth={2.8} opacity={0.4} />
          <Path d={CORNERS_PATH} stroke={colors.onMedia} strokeWidth={1.8} />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    pointerEvents: 'none',
  },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.mediaScrim,
  },
  corners: { flex: 1, width: MAX_VIEWFINDER_SIZE, maxHeight: MAX_VIEWFINDER_SIZE },
}));
