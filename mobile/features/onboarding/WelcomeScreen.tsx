import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProgressIllustration } from '../../shared/artwork/ProgressIllustration';
import { GUTTER, spacing } from '../../shared/theme';
import { Button, RowContent, ScrollBody, Text } from '../../shared/ui';
import type { ScreenProps } from '../common/routes';
import { useServices } from '../common/useServices';

/** The approximate height of the screen without the padding above and below the titles. */
const CONTENT_HEIGHT = 600;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { apiUrl } = useServices();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const freeHeight = height - insets.top - insets.bottom - CONTENT_HEIGHT;
  const titlePadding = Math.max(freeHeight / 2, spacing.xl);
  return (
    <ScrollBody
      footer={
        <>
          <Button label="Plan my move" onPress={() => navigation.navigate('NewMove')} />
          {apiUrl !== null && (
            <Button
              label="I already have an account"
              variant="text"
              size="compact"
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
        </>
      }
    >
      <View style={styles.illustration}>
        <ProgressIllustration width={width} percentDone={30}>
          <View style={[styles.titles, { marginTop: insets.top, paddingVertical: titlePadding }]}>
            <Text role="heading" variant="countdown">
              Boxturtle
            </Text>
            <Text variant="subheading" weight="regular">
              Your whole move, one steady step at a time.
            </Text>
          </View>
        </ProgressIllustration>
      </View>
      <View>
        <RowContent
          icon="check-circle"
          tint="green"
          title="Know what to do, and when"
          subtitle="An eight-week checklist made for your move"
        />
        <RowContent
          icon="credit-card"
          tint="blue"
          title="See what it really costs"
          subtitle="Estimates, payments and deposits due back"
        />
        <RowContent
          icon="package"
          tint="orange"
          title="Find anything in any box"
          subtitle="Search your boxes, even with no signal"
        />
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  illustration: { marginHorizontal: -GUTTER, marginTop: -spacing.sm },
  titles: { gap: spacing.xs, paddingHorizontal: GUTTER },
});
