import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, MIN_TOUCH_SIZE, spacing } from '../../../shared/theme';
import { Button, Icon, Text, Touchable } from '../../../shared/ui';
import { useStackNavigation } from '../../common/routes';
import { useIsPremium } from '../../premium/EntitlementProvider';
import { PremiumTag } from '../../premium/PremiumTag';
import { usePremiumGuard } from '../../premium/usePremiumGuard';

interface BoxListToolbarProps {
  isSelecting: boolean;
  onSelectionStart: () => void;
  onSelectAll: () => void;
}

export function BoxListToolbar({
  isSelecting,
  onSelectionStart,
  onSelectAll,
}: BoxListToolbarProps): ReactElement {
  const navigation = useStackNavigation();
  const isPremium = useIsPremium();
  const { requirePremium } = usePremiumGuard();
  return (
    <View style={styles.toolbar}>
      <Touchable
        aria-label={isPremium ? 'Move Day' : 'Move Day, locked'}
        onPress={() => requirePremium('moveDay', () => navigation.navigate('MoveDay'))}
        style={styles.moveDayButton}
      >
        <Icon name="truck" size={16} color="accent" />
        <Text variant="label" weight="semibold" color="accent">
          Move Day
        </Text>
        {isPremium ? <Icon name="chevron-right" size={16} color="accent" /> : <PremiumTag />}
      </Touchable>
      <Button
        label={isSelecting ? 'Select all' : 'Select'}
        variant="text"
        size="compact"
        onPress={isSelecting ? onSelectAll : onSelectionStart}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingLeft: GUTTER,
    paddingRight: spacing.sm,
  },
  moveDayButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
