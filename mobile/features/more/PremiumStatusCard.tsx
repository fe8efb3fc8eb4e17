import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Mascot } from '../../shared/artwork/Mascot';
import { createThemedStyles, radii, spacing } from '../../shared/theme';
import { Icon, Text, Touchable } from '../../shared/ui';
import { useStackNavigation } from '../common/routes';
import { useToday } from '../common/TodayProvider';
import { describeEntitlement } from '../premium/describeEntitlement';
import { useActiveEntitlement } from '../premium/EntitlementProvider';

function CardContent({ title, message }: { title: string; message: string }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Mascot width={64} />
      <View style={styles.texts}>
        <Text variant="subheading" color="accent">
          {title}
        </Text>
        <Text variant="detail">{message}</Text>
      </View>
    </>
  );
}

export function PremiumStatusCard(): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const today = useToday();
  const entitlement = useActiveEntitlement();

  if (entitlement) {
    return (
      <View style={styles.card}>
        <CardContent title="You have Premium" message={describeEntitlement(entitlement, today)} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label="Go Premium"
      onPress={() => navigation.navigate('Paywall')}
      style={styles.card}
    >
      <CardContent title="Go Premium" message="Every tool, no limits" />
      <Icon name="chevron-right" size={18} color="accent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.accentContainer,
  },
  texts: { flex: 1 },
}));
