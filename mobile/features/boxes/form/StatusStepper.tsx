import {
  BOX_STATUS_LABELS,
  BOX_STATUSES,
  getNextBoxStatus,
  getPreviousBoxStatus,
  hasReachedBoxStatus,
  type BoxFormValues,
  type BoxStatus,
} from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../../shared/theme';
import { Card, IconButton, Section, Text } from '../../../shared/ui';
import { useServices } from '../../common/useServices';

export function StatusStepper({ control }: { control: Control<BoxFormValues> }): ReactElement {
  const styles = useStyles();
  const { device } = useServices();
  const { value: status, onChange: setStatus } = useController({ control, name: 'status' }).field;
  const previousStatus = getPreviousBoxStatus(status);
  const nextStatus = getNextBoxStatus(status);

  const changeStatus = (newStatus: BoxStatus): void => {
    device.playHaptic('light');
    setStatus(newStatus);
  };

  return (
    <Section label="Status">
      <Card style={styles.card}>
        <IconButton
          icon="chevron-left"
          label="Previous status"
          disabled={!previousStatus}
          onPress={previousStatus && (() => changeStatus(previousStatus))}
        />
        <View style={styles.status}>
          <Text variant="rowTitle" align="center" aria-live="polite">
            {BOX_STATUS_LABELS[status]}
          </Text>
          <View style={styles.steps}>
            {BOX_STATUSES.map((step) => (
              <View
                key={step}
                style={[styles.step, hasReachedBoxStatus(status, step) && styles.reachedStep]}
              />
            ))}
          </View>
        </View>
        <IconButton
          icon="chevron-right"
          label="Next status"
          disabled={!nextStatus}
          onPress={nextStatus && (() => changeStatus(nextStatus))}
        />
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  status: { flex: 1, gap: spacing.sm },
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, height: 6, borderRadius: radii.full, backgroundColor: colors.outline },
  reachedStep: { backgroundColor: colors.accent },
}));
