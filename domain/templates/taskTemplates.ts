import addressChanges from './data/addressChanges.json';
import apartmentBuilding from './data/apartmentBuilding.json';
import apartmentLease from './data/apartmentLease.json';
import collegeArrival from './data/collegeArrival.json';
import collegeDeparture from './data/collegeDeparture.json';
import collegeHealth from './data/collegeHealth.json';
import collegePaperwork from './data/collegePaperwork.json';
import collegeRoom from './data/collegeRoom.json';
import decluttering from './data/decluttering.json';
import delivery from './data/delivery.json';
import downsizingClearance from './data/downsizingClearance.json';
import downsizingDecisions from './data/downsizingDecisions.json';
import finalWeek from './data/finalWeek.json';
import homePurchase from './data/homePurchase.json';
import homeSale from './data/homeSale.json';
import houseProperty from './data/houseProperty.json';
import houseServices from './data/houseServices.json';
import kidsAndPets from './data/kidsAndPets.json';
import longDistancePlanning from './data/longDistancePlanning.json';
import longDistanceResidency from './data/longDistanceResidency.json';
import militaryArrival from './data/militaryArrival.json';
import militaryFamily from './data/militaryFamily.json';
import militaryOrders from './data/militaryOrders.json';
import militaryShipment from './data/militaryShipment.json';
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
import setupAppliances from './data/setupAppliances.json';
import setupComfort from './data/setupComfort.json';
import setupNeighborhood from './data/setupNeighborhood.json';
import setupSafety from './data/setupSafety.json';
import setupSecurity from './data/setupSecurity.json';
import setupSystems from './data/setupSystems.json';
import travel from './data/travel.json';
import truckRental from './data/truckRental.json';
import utilities from './data/utilities.json';
import type { TaskTemplate } from './taskTemplate';

/**
 * Array order is the display order of tasks with the same due date. JSON imports widen literal
 * types to `string`; `templateSchema.test.ts` validates the data behind the type assertion.
 */
export const TASK_TEMPLATES = [
  ...militaryOrders,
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
  ...militaryShipment,
  ...roomPacking,
  ...utilities,
  ...addressChanges,
  ...records,
  ...apartmentBuilding,
  ...houseProperty,
  ...houseServices,
  ...longDistancePlanning,
  ...longDistanceResidency,
  ...travel,
  ...downsizingDecisions,
  ...downsizingClearance,
  ...militaryFamily,
  ...collegePaperwork,
  ...collegeHealth,
  ...collegeRoom,
  ...collegeDeparture,
  ...finalWeek,
  ...moveDayLoading,
  ...moveDayDeparture,
  ...moveDayArrival,
  ...collegeArrival,
  ...delivery,
  ...militaryArrival,
  ...settling,
  ...setupSecurity,
  ...setupSafety,
  ...setupSystems,
  ...setupAppliances,
  ...setupComfort,
  ...setupNeighborhood,
] as readonly TaskTemplate[];
