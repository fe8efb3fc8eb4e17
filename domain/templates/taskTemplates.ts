import addressChanges from './data/addressChanges.json';
import apartmentBuilding from './data/apartmentBuilding.json';
import apartmentLease from './data/apartmentLease.json';
import decluttering from './data/decluttering.json';
import finalWeek from './data/finalWeek.json';
import homePurchase from './data/homePurchase.json';
import homeSale from './data/homeSale.json';
import houseProperty from './data/houseProperty.json';
import houseServices from './data/houseServices.json';
import kidsAndPets from './data/kidsAndPets.json';
import moveDayArrival from './data/moveDayArrival.json';
import moveDayDeparture from './data/moveDayDeparture.json';
import moveDayLoading from './data/moveDayLoading.json';
import movers from './data/movers.json';
import newLease from './data/newLease.json';
import oldLease from './data/oldLease.json';
import packing from './data/packing.json';
import planning from './data/planning.json';
import records from './data/records.json';
import roomPacking from './data/roomPacking.json';
import settling from './data/settling.json';
import truckRental from './data/truckRental.json';
import utilities from './data/utilities.json';
import type { TaskTemplate } from './taskTemplate';

/**
 * Array order is the display order of tasks with the same due date. JSON imports widen literal
 * types to `string`; `templateSchema.test.ts` validates the data behind the type assertion.
 */
export const TASK_TEMPLATES = [
  ...oldLease,
  ...apartmentLease,
  ...newLease,
  ...homeSale,
  ...homePurchase,
  ...movers,
  ...truckRental,
  ...planning,
  ...kidsAndPets,
  ...decluttering,
  ...packing,
  ...roomPacking,
  ...utilities,
  ...addressChanges,
  ...records,
  ...apartmentBuilding,
  ...houseProperty,
  ...houseServices,
  ...finalWeek,
  ...moveDayLoading,
  ...moveDayDeparture,
  ...moveDayArrival,
  ...settling,
] as readonly TaskTemplate[];
