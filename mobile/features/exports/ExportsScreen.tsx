import { buildBoxTable, buildCostTable, formatCount } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import type { PrintDocument } from '../../services/printing/printing';
import { RowGroup, ScreenFrame, ScrollBody, Section } from '../../shared/ui';
import { useBoxes } from '../boxes/useBoxes';
import { useToday } from '../common/TodayProvider';
import { useAccountStorage } from '../common/useAccountStorage';
import { useCosts } from '../costs/useCosts';
import { useTasks } from '../checklist/useTasks';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import { useIsPremium } from '../premium/EntitlementProvider';
import { DocumentActions } from './DocumentActions';
import { DocumentCard } from './DocumentCard';
import { buildChecklistDocument } from './documents/buildChecklistDocument';
import { buildInventoryDocument } from './documents/buildInventoryDocument';
import { loadThumbnailUris } from './documents/loadThumbnailUris';
import type { JobContext } from './documents/mapInBatches';
import { PaperSizeControl, usePaperSize } from './PaperSizeControl';
import { SpreadsheetRow } from './SpreadsheetRow';
import { useExportJob } from './useExportJob';

export function ExportsScreen(): ReactElement {
  const { photoStorage } = useAccountStorage();
  const move = useCurrentMove();
  const boxes = useBoxes(move.id);
  const tasks = useTasks('moving');
  const costs = useCosts();
  const includeStatus = useIsPremium();
  const reportContext = { move, today: useToday(), paperSize: usePaperSize() };
  const job = useExportJob();
  if (!boxes) return <ScreenFrame title="Exports" />;

  const hasBoxes = boxes.length > 0;
  const hasCosts = costs.length > 0;
  const buildInventory = async (context: JobContext): Promise<PrintDocument> => {
    const thumbnailUris = await loadThumbnailUris(boxes, photoStorage, context);
    return buildInventoryDocument(boxes, { ...reportContext, includeStatus, thumbnailUris });
  };

  return (
    <ScreenFrame title="Exports">
      <ScrollBody>
        <Section label="To print or send">
          <DocumentCard
            title="Inventory"
            subtitle={
              hasBoxes
                ? 'Every box by room, with photos. Ready for your movers or your insurer.'
                : 'Add a box, and your inventory will be ready here.'
            }
            icon="package"
            tint="orange"
          >
            {hasBoxes && (
              <DocumentActions
                documentName="Inventory"
                buildDocument={buildInventory}
                job={job}
                variant="card"
              />
            )}
          </DocumentCard>
          <DocumentCard
            title="Checklist"
            subtitle="Week by week, with your notes. One for the fridge door."
            icon="check-circle"
            tint="green"
          >
            <DocumentActions
              documentName="Checklist"
              buildDocument={() => buildChecklistDocument(tasks, reportContext)}
              job={job}
              variant="card"
            />
          </DocumentCard>
        </Section>
        <Section label="Paper size">
          <PaperSizeControl />
        </Section>
        <Section label="For Excel, Numbers or Sheets">
          <RowGroup>
            <SpreadsheetRow
              title="Boxes"
              subtitle={
                hasBoxes
                  ? `${formatCount(boxes.length, 'box', 'boxes')} · CSV file`
                  : 'No boxes yet'
              }
              icon="grid"
              tint="violet"
              disabled={!hasBoxes}
              buildTable={() => buildBoxTable(boxes, { includeStatus })}
              job={job}
            />
            <SpreadsheetRow
              title="Costs"
              subtitle={
                hasCosts ? `${formatCount(costs.length, 'cost')} · CSV file` : 'No costs logged'
              }
              icon="credit-card"
              tint="blue"
              disabled={!hasCosts}
              buildTable={(decimalSeparator) =>
                buildCostTable(costs, move.currency, decimalSeparator)
              }
              job={job}
            />
          </RowGroup>
        </Section>
      </ScrollBody>
    </ScreenFrame>
  );
}
