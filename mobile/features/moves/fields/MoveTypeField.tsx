import { isPremiumMoveType, MOVE_TYPE_LABELS, MOVE_TYPES, type MoveType } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../../shared/theme';
import { CheckMark, IconTile, Text, Touchable } from '../../../shared/ui';
import { useIsPremium } from '../../premium/EntitlementProvider';
import { PremiumTag } from '../../premium/PremiumTag';
import { usePremiumGuard } from '../../premium/usePremiumGuard';
import { MOVE_TYPE_DESCRIPTIONS, MOVE_TYPE_TILES } from '../moveTypeAppearance';

interface MoveTypeOptionProps {
  moveType: MoveType;
  isSelected: boolean;
  isLocked: boolean;
  onPress: () => void;
}

function MoveTypeOption({
  moveType,
  isSelected,
  isLocked,
  onPress,
}: MoveTypeOptionProps): ReactElement {
  const styles = useStyles();
  const label = MOVE_TYPE_LABELS[moveType];
  const description = MOVE_TYPE_DESCRIPTIONS[moveType];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${label}, ${description}${isLocked ? ', locked' : ''}`}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <IconTile {...MOVE_TYPE_TILES[moveType]} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="rowTitle">{label}</Text>
          {isLocked && <PremiumTag />}
        </View>
        <Text variant="caption" color="onSurfaceVariant">
          {description}
        </Text>
      </View>
      {!isLocked && <CheckMark isChecked={isSelected} />}
    </Touchable>
  );
}

interface MoveTypeFieldProps {
  value: MoveType;
  /** The stored type of an existing move, which stays unlocked without premium. */
  savedValue?: MoveType;
  onChange: (moveType: MoveType) => void;
}

/** A locked type opens the Paywall, and is selected after a purchase. */
export function MoveTypeField({ value, savedValue, onChange }: MoveTypeFieldProps): ReactElement {
  const styles = useStyles();
  const isPremium = useIsPremium();
  const { requirePremium } = usePremiumGuard();
  return (
    <View role="radiogroup" aria-label="Move type" style={styles.options}>
      {MOVE_TYPES.map((moveType) => {
        const isLocked = !isPremium && isPremiumMoveType(moveType) && moveType !== savedValue;
        const selectType = (): void => onChange(moveType);
        return (
          <MoveTypeOption
            key={moveType}
            moveType={moveType}
            isSelected={moveType === value}
            isLocked={isLocked}
            onPress={isLocked ? () => requirePremium('moveTypes', selectType) : selectType}
          />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { gap: spacing.sm },
  option: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
