import { BOX_STATUS_LABELS, formatBoxStatus, formatCount, type BoxRoom } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import type { ColorName } from '../../../shared/theme';
import { Button } from '../../../shared/ui';
import { BoxTile } from '../../boxes/BoxTile';
import { ScanCard } from '../../scanning/ScanCard';
import { DestinationPanel } from './DestinationPanel';
import type { StatusScan } from './useStatusScans';

interface StatusScanCardProps {
  scan: StatusScan;
  room: BoxRoom;
  onFix: (scan: StatusScan) => void;
  onUndo: (scan: StatusScan) => void;
}

function describeOutcome({ box, outcome, change }: StatusScan): {
  title: string;
  titleColor?: ColorName;
} {
  const statusText = formatBoxStatus(change.status);
  switch (outcome) {
    case 'advanced':
      return { title: `Box ${box.number} ${statusText}`, titleColor: 'accent' };
    case 'repeated':
      return { title: `Box ${box.number} is already ${statusText}` };
    case 'skipped':
      return { title: `Box ${box.number} skipped a step`, titleColor: 'warning' };
  }
}

export function StatusScanCard({ scan, room, onFix, onUndo }: StatusScanCardProps): ReactElement {
  const { box, targetStatus, outcome, change } = scan;
  const { title, titleColor } = describeOutcome(scan);
  const isDestinationShown = targetStatus === 'unloaded' || targetStatus === 'inRoom';
  const detail = isDestinationShown ? formatCount(box.items.length, 'item') : room.name;
  const message =
    outcome === 'skipped'
      ? `It’s still marked as ${BOX_STATUS_LABELS[change.status]}.`
      : `${box.fragile ? 'Fragile · ' : ''}${detail}`;

  return (
    <ScanCard
      title={title}
      titleColor={titleColor}
      message={message}
      announcement={isDestinationShown ? `${title}. Goes to ${room.name}` : undefined}
      leading={<BoxTile number={box.number} roomColor={room.color} />}
      trailing={
        outcome === 'advanced' && (
          <Button label="Undo" variant="secondary" size="compact" onPress={() => onUndo(scan)} />
        )
      }
    >
      {isDestinationShown && <DestinationPanel room={room} />}
      {outcome === 'skipped' && (
        <Button
          label={`Mark as ${BOX_STATUS_LABELS[targetStatus]}`}
          icon="check"
          size="compact"
          onPress={() => onFix(scan)}
        />
      )}
    </ScanCard>
  );
}
