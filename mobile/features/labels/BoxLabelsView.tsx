import {
  countSheetCells,
  formatCellSize,
  formatCount,
  LABEL_SHEETS,
  paginateLabels,
  type BoxDetails,
  type LabelMedia,
} from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import type { Setting } from '../../services/settings/settingsStore';
import { Banner, RadioRow, RowGroup, ScrollBody, Section, SwitchRow } from '../../shared/ui';
import { useSetting } from '../common/useSetting';
import { DocumentActions } from '../exports/DocumentActions';
import { PaperSizeControl, usePaperSize } from '../exports/PaperSizeControl';
import { useExportJob } from '../exports/useExportJob';
import { drawBoxLabel } from './drawing/drawBoxLabel';
import { DrawingPreview } from './DrawingPreview';
import { buildLabelDocument } from './labelDocuments';
import { NoBoxesView } from './NoBoxesView';
import { StartCellPicker } from './StartCellPicker';

const MEDIA_SETTING: Setting<LabelMedia> = { key: 'labels.media', defaultValue: 'plain' };
const INCLUDE_ITEMS_SETTING: Setting<boolean> = { key: 'labels.includeItems', defaultValue: false };

export function BoxLabelsView({ boxes }: { boxes: BoxDetails[] }): ReactElement {
  const job = useExportJob();
  const [media, setMedia] = useSetting(MEDIA_SETTING);
  const [includeItems, setIncludeItems] = useSetting(INCLUDE_ITEMS_SETTING);
  const [startIndexBySheetName, setStartIndexBySheetName] = useState<Record<string, number>>({});
  const sheets = LABEL_SHEETS[usePaperSize()];
  const sheet = sheets[media];
  const startIndex = startIndexBySheetName[sheet.name] ?? 0;

  const [firstBox] = boxes;
  if (!firstBox) return <NoBoxesView />;

  const pageCount = paginateLabels(boxes, sheet, startIndex).length;
  const actions = (
    <DocumentActions
      documentName="Box labels"
      buildDocument={(context) =>
        buildLabelDocument(boxes, { sheet, startIndex, includeItems }, context)
      }
      job={job}
      variant="footer"
    />
  );

  return (
    <ScrollBody footer={actions}>
      <DrawingPreview
        variant="label"
        drawing={drawBoxLabel(firstBox, sheet.cell, { includeItems })}
        caption={`${formatCount(boxes.length, 'label')} on ${formatCount(pageCount, 'sheet')}`}
      />
      <RowGroup>
        <SwitchRow
          title="List the first items"
          subtitle="Anyone who sees the box can read them"
          isOn={includeItems}
          onChange={setIncludeItems}
        />
      </RowGroup>
      <Section label="Paper">
        <PaperSizeControl />
        <RowGroup>
          {Object.values(sheets).map((option) => (
            <RadioRow
              key={option.media}
              title={option.media === 'plain' ? option.name : `${option.name} stickers`}
              subtitle={`${countSheetCells(option)} per sheet · ${formatCellSize(option)}`}
              icon={option.media === 'plain' ? 'scissors' : 'grid'}
              isSelected={option === sheet}
              onPress={() => setMedia(option.media)}
            />
          ))}
        </RowGroup>
        {media === 'adhesive' && (
          <StartCellPicker
            sheet={sheet}
            labelCount={boxes.length}
            startIndex={startIndex}
            onChange={(cellIndex) => setStartIndexBySheetName({ [sheet.name]: cellIndex })}
          />
        )}
      </Section>
      <Banner
        icon="printer"
        tint="blue"
        title="Print one-sided, at 100%"
        message="Put each label on the side of its box, where it shows in a stack."
      />
    </ScrollBody>
  );
}
