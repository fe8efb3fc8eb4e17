import { formatCount, formatDate, type Move } from '@boxturtle/domain';
import type { MoveSummary } from '../home/useMoveSummary';

export interface ShareCardFigure {
  value: string;
  label: string;
}

export interface ShareCardContent {
  announcement: string;
  moveName: string;
  dateText: string;
  figures: ShareCardFigure[];
  daysLeft: number;
  percentDone: number;
}

function getAnnouncement(daysLeft: number): string {
  if (daysLeft < 0) return 'Moved in!';
  if (daysLeft === 0) return 'It’s moving day!';
  return `Moving in ${formatCount(daysLeft, 'day')}`;
}

/** A null `paidText` omits the amount. */
export function buildShareCardContent(
  move: Move,
  { daysLeft, percentDone, boxCount }: MoveSummary,
  paidText: string | null,
): ShareCardContent {
  const figures = [
    { value: `${percentDone}%`, label: 'done' },
    { value: String(boxCount), label: boxCount === 1 ? 'box' : 'boxes' },
  ];
  if (paidText !== null) figures.push({ value: paidText, label: 'paid' });
  return {
    announcement: getAnnouncement(daysLeft),
    moveName: move.name,
    dateText: formatDate(move.movingDate, 'full'),
    figures,
    daysLeft,
    percentDone,
  };
}

export function describeShareCard(content: ShareCardContent): string {
  const figureTexts = content.figures.map(({ value, label }) => `${value} ${label}`);
  return [content.announcement, content.moveName, content.dateText, ...figureTexts].join(', ');
}
