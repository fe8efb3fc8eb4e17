import { formatCount, type RoomInventory } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { Banner, Button, MessageView, ScrollBody, Section } from '../../shared/ui';
import { useStackNavigation } from '../common/routes';
import { DocumentActions } from '../exports/DocumentActions';
import { PaperSizeControl, usePaperSize } from '../exports/PaperSizeControl';
import { useExportJob } from '../exports/useExportJob';
import { drawDoorSign } from './drawing/drawDoorSign';
import { DrawingPreview } from './DrawingPreview';
import { buildDoorSignDocument } from './labelDocuments';

export function DoorSignsView({ inventories }: { inventories: RoomInventory[] }): ReactElement {
  const navigation = useStackNavigation();
  const job = useExportJob();
  const paperSize = usePaperSize();

  const [firstInventory] = inventories;
  if (!firstInventory) {
    return (
      <ScrollBody>
        <MessageView title="No rooms yet" message="Each room gets a sign that matches its labels.">
          <Button label="Add rooms" onPress={() => navigation.navigate('Rooms')} />
        </MessageView>
      </ScrollBody>
    );
  }

  const actions = (
    <DocumentActions
      documentName="Door signs"
      buildDocument={() => buildDoorSignDocument(inventories, paperSize)}
      job={job}
      variant="footer"
    />
  );
  return (
    <ScrollBody footer={actions}>
      <DrawingPreview
        variant="sign"
        drawing={drawDoorSign(firstInventory, paperSize)}
        caption={formatCount(inventories.length, 'full-page sign')}
      />
      <Section label="Paper">
        <PaperSizeControl />
      </Section>
      <Banner
        icon="printer"
        tint="blue"
        title="Print one-sided"
        message="Tape a sign to each door of your new home, so movers can match the labels."
      />
    </ScrollBody>
  );
}
