import { formatCount } from '@boxturtle/domain';
import type { Quantities } from './parseQuantities';

interface HomeEstimate {
  boxes: string;
  truck: string;
  storageUnit: string;
}

type Range = readonly [minimum: number, maximum: number];

/** Indexed by bedroom count; the last row also applies to larger homes. */
const HOME_ESTIMATES: HomeEstimate[] = [
  { boxes: '20 to 30', truck: 'a 10 to 12 foot truck', storageUnit: '5 by 10' },
  { boxes: '20 to 35', truck: 'a 15 to 16 foot truck', storageUnit: '10 by 10' },
  { boxes: '45 to 60', truck: 'a 20 to 22 foot truck', storageUnit: '10 by 10 or 10 by 15' },
  { boxes: '70 to 100', truck: 'a 24 to 26 foot truck', storageUnit: '10 by 20' },
  { boxes: '100 to 130', truck: 'a 26 foot truck', storageUnit: '10 by 25' },
  { boxes: '130 or more', truck: 'two loads in a 26 foot truck', storageUnit: '10 by 30' },
];
const TIP_PER_MOVER_HOUR: Range = [5, 10];
const TIP_SHARE_OF_BILL: Range = [0.1, 0.2];

function findHomeEstimate({
  bedroomCount,
  squareFeet,
}: Quantities): (HomeEstimate & { home: string }) | undefined {
  if (bedroomCount === undefined) return undefined;
  const estimate = HOME_ESTIMATES[Math.min(bedroomCount, HOME_ESTIMATES.length - 1)];
  const bedrooms = bedroomCount === 0 ? 'a studio' : formatCount(bedroomCount, 'bedroom');
  const home = squareFeet ? `${squareFeet.toLocaleString('en-US')} square feet` : bedrooms;
  return estimate && { ...estimate, home };
}

function formatDollarRange(range: Range, factor: number): string {
  return range
    .map((value) => `$${Math.round(value * factor).toLocaleString('en-US')}`)
    .join(' to ');
}

export function estimateBoxCount(quantities: Quantities): string | undefined {
  const estimate = findHomeEstimate(quantities);
  return (
    estimate &&
    `For ${estimate.home}, plan on about ${estimate.boxes} boxes. Go toward the high end if you have lots of books, a full kitchen or a garage. Get mostly small and medium ones, with a few large for bedding, and buy where you can return the extras.`
  );
}

export function estimateTruckSize(quantities: Quantities): string | undefined {
  const estimate = findHomeEstimate(quantities);
  return (
    estimate &&
    `For ${estimate.home}, plan on ${estimate.truck}. Count a full garage or basement as another bedroom. If you're between sizes, take the larger one: it usually costs less than a second trip.`
  );
}

export function estimateStorageSize(quantities: Quantities): string | undefined {
  const estimate = findHomeEstimate(quantities);
  return (
    estimate &&
    `For ${estimate.home}, a storage unit of about ${estimate.storageUnit} feet usually works. Taking furniture apart and stacking to the ceiling can save a size. Look at the actual unit before you sign.`
  );
}

function describeHourlyTip({ moverCount, hourCount }: Quantities): string | undefined {
  const rate = `${formatDollarRange(TIP_PER_MOVER_HOUR, 1)} per mover per hour`;
  if (hourCount === undefined) {
    if (moverCount === undefined) return undefined;
    return `At ${rate}, that's about ${formatDollarRange(TIP_PER_MOVER_HOUR, moverCount)} an hour for ${formatCount(moverCount, 'mover')}.`;
  }
  const total = moverCount
    ? `, or ${formatDollarRange(TIP_PER_MOVER_HOUR, hourCount * moverCount)} in all for ${formatCount(moverCount, 'mover')}`
    : '';
  return `For ${formatCount(hourCount, 'hour')}, tip about ${formatDollarRange(TIP_PER_MOVER_HOUR, hourCount)} per mover${total}. That's ${rate}.`;
}

function describeBillTip(billAmount: number): string {
  return `On a $${billAmount.toLocaleString('en-US')} bill, 10% to 20% is ${formatDollarRange(TIP_SHARE_OF_BILL, billAmount)}, split among the crew. On a large or long-distance bill, most people tip ${formatDollarRange(TIP_PER_MOVER_HOUR, 1)} per mover per hour instead.`;
}

/** Uses `hourCount` in preference to `billAmount`. */
export function estimateTip(quantities: Quantities): string | undefined {
  const { billAmount, hourCount } = quantities;
  const estimate =
    billAmount && !hourCount ? describeBillTip(billAmount) : describeHourlyTip(quantities);
  return (
    estimate &&
    `${estimate} Tipping is optional, so adjust for the service you get. Hand it to each person at the end, ideally in cash.`
  );
}
