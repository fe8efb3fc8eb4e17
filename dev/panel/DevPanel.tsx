import { createThemedStyles, GUTTER, radii } from '@boxturtle/mobile/shared/theme';
import { Sheet, Touchable } from '@boxturtle/mobile/shared/ui';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { FakeBilling } from '../fakes/fakeBilling';
import { PanelActions } from './PanelActions';
import { StoreControls } from './StoreControls';

/** The handle stays inside the left gutter, where no screen has a control. */
export function DevPanel({ billing }: { billing: FakeBilling }): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);
  return (
    <>
      <Touchable aria-label="Developer panel" onPress={() => setIsOpen(true)} style={styles.button}>
        <View style={styles.handle} />
      </Touchable>
      <Sheet title="Developer panel" isOpen={isOpen} onClose={closePanel}>
        <StoreControls billing={billing} />
        <PanelActions billing={billing} onAction={closePanel} />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { position: 'absolute', left: 0, top: '45%', width: GUTTER, height: 72 },
  handle: {
    flex: 1,
    width: 6,
    borderTopRightRadius: radii.tag,
    borderBottomRightRadius: radii.tag,
    backgroundColor: colors.violet,
  },
}));
