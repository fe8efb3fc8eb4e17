import appAccount from './entries/appAccount.json';
import appBoxes from './entries/appBoxes.json';
import appPlanning from './entries/appPlanning.json';
import appliancesAndGarage from './entries/appliancesAndGarage.json';
import children from './entries/children.json';
import choosingMovers from './entries/choosingMovers.json';
import cleaning from './entries/cleaning.json';
import collegeLife from './entries/collegeLife.json';
import collegePacking from './entries/collegePacking.json';
import costs from './entries/costs.json';
import decluttering from './entries/decluttering.json';
import downsizing from './entries/downsizing.json';
import electronics from './entries/electronics.json';
import furniture from './entries/furniture.json';
import health from './entries/health.json';
import homeBuying from './entries/homeBuying.json';
import homeSelling from './entries/homeSelling.json';
import leaseEnd from './entries/leaseEnd.json';
import leaseStart from './entries/leaseStart.json';
import longDistance from './entries/longDistance.json';
import mailAndAddress from './entries/mailAndAddress.json';
import militaryBenefits from './entries/militaryBenefits.json';
import militaryShipment from './entries/militaryShipment.json';
import moverProblems from './entries/moverProblems.json';
import moverTerms from './entries/moverTerms.json';
import movingDay from './entries/movingDay.json';
import newHome from './entries/newHome.json';
import packingBelongings from './entries/packingBelongings.json';
import packingKitchen from './entries/packingKitchen.json';
import packingPlan from './entries/packingPlan.json';
import packingSupplies from './entries/packingSupplies.json';
import petsAndPlants from './entries/petsAndPlants.json';
import plan from './entries/plan.json';
import rentalTrucks from './entries/rentalTrucks.json';
import settlingIn from './entries/settlingIn.json';
import storage from './entries/storage.json';
import transport from './entries/transport.json';
import utilities from './entries/utilities.json';
import vehicles from './entries/vehicles.json';
import type { KnowledgeEntry } from './knowledgeEntry';

export const KNOWLEDGE_ENTRIES: readonly KnowledgeEntry[] = [
  ...appAccount,
  ...appBoxes,
  ...appPlanning,
  ...appliancesAndGarage,
  ...children,
  ...choosingMovers,
  ...cleaning,
  ...collegeLife,
  ...collegePacking,
  ...costs,
  ...decluttering,
  ...downsizing,
  ...electronics,
  ...furniture,
  ...health,
  ...homeBuying,
  ...homeSelling,
  ...leaseEnd,
  ...leaseStart,
  ...longDistance,
  ...mailAndAddress,
  ...militaryBenefits,
  ...militaryShipment,
  ...moverProblems,
  ...moverTerms,
  ...movingDay,
  ...newHome,
  ...packingBelongings,
  ...packingKitchen,
  ...packingPlan,
  ...packingSupplies,
  ...petsAndPlants,
  ...plan,
  ...rentalTrucks,
  ...settlingIn,
  ...storage,
  ...transport,
  ...utilities,
  ...vehicles,
];
