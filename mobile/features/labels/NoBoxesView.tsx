import type { ReactElement } from 'react';
import { Button, MessageView, ScrollBody } from '../../shared/ui';
import { useStackNavigation } from '../common/routes';

export function NoBoxesView(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <ScrollBody>
      <MessageView
        title="No boxes to label yet"
        message="Each box gets a big number, its room’s color and a code you can scan."
      >
        <Button label="Go to Boxes" onPress={() => navigation.popTo('Home', { screen: 'Boxes' })} />
      </MessageView>
    </ScrollBody>
  );
}
