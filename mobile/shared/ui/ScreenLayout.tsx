import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollBody, type ScrollBodyProps } from './ScrollBody';

/** A stack screen whose `children` scroll by themselves and handle the bottom inset. */
export function ScreenFrame({
  children,
  ...headerProps
}: PropsWithChildren<ScreenHeaderProps>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      {children}
    </View>
  );
}

/** A stack screen with a header, a scrolling body and an optional footer. */
export function ScreenLayout({
  footer,
  children,
  ...headerProps
}: ScreenHeaderProps & ScrollBodyProps): ReactElement {
  return (
    <ScreenFrame {...headerProps}>
      <ScrollBody footer={footer}>{children}</ScrollBody>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
