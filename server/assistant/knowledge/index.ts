import type { MoveType } from '@boxturtle/domain';
import addressChanges from './entries/addressChanges.json';
import appAccount from './entries/appAccount.json';
import appBoxes from './entries/appBoxes.json';
import appPlanning from './entries/appPlanning.json';
import appliances from './entries/appliances.json';
import children from './entries/children.json';
import choosingMovers from './entries/choosingMovers.json';
import cleaning from './entries/cleaning.json';
import closing from './entries/closing.json';
import collegeLife from './entries/collegeLife.json';
import collegePacking from './entries/collegePacking.json';
import collegePlanning from './entries/collegePlanning.json';
import costs from './entries/costs.json';
import decluttering from './entries/decluttering.json';
import deposits from './entries/deposits.json';
import disposal from './entries/disposal.json';
import dormLiving from './entries/dormLiving.json';
import downsizing from './entries/downsizing.json';
import electronics from './entries/electronics.json';
import finances from './entries/finances.json';
import furniture from './entries/furniture.json';
import garageAndYard from './entries/garageAndYard.json';
import health from './entries/health.json';
import homeCondition from './entries/homeCondition.json';
import homeOwnership from './entries/homeOwnership.json';
import homeSelling from './entries/homeSelling.json';
import homeServices from './entries/homeServices.json';
import housingChanges from './entries/housingChanges.json';
import leaseEnd from './entries/leaseEnd.json';
import leaseStart from './entries/leaseStart.json';
import longDistance from './entries/longDistance.json';
import mail from './entries/mail.json';
import militaryBenefits from './entries/militaryBenefits.json';
import militaryFamily from './entries/militaryFamily.json';
import militaryHousing from './entries/militaryHousing.json';
import militaryPackOut from './entries/militaryPackOut.json';
import militaryShipment from './entries/militaryShipment.json';
import moverClaims from './entries/moverClaims.json';
import moverContracts from './entries/moverContracts.json';
import moverDisputes from './entries/moverDisputes.json';
import moverPricing from './entries/moverPricing.json';
import moverServices from './entries/moverServices.json';
import movingDay from './entries/movingDay.json';
import newHome from './entries/newHome.json';
import overseas from './entries/overseas.json';
import packingBelongings from './entries/packingBelongings.json';
import packingDecor from './entries/packingDecor.json';
import packingFood from './entries/packingFood.json';
import packingKitchen from './entries/packingKitchen.json';
import packingMaterials from './entries/packingMaterials.json';
import packingOrganization from './entries/packingOrganization.json';
import packingPlan from './entries/packingPlan.json';
import packingSupplies from './entries/packingSupplies.json';
import pets from './entries/pets.json';
import plan from './entries/plan.json';
import rentalTrucks from './entries/rentalTrucks.json';
import seniors from './entries/seniors.json';
import settlingIn from './entries/settlingIn.json';
import smallMoves from './entries/smallMoves.json';
import smallPetsAndPlants from './entries/smallPetsAndPlants.json';
import specialtyItems from './entries/specialtyItems.json';
import storage from './entries/storage.json';
import transport from './entries/transport.json';
import truckTrips from './entries/truckTrips.json';
import utilities from './entries/utilities.json';
import vehicles from './entries/vehicles.json';
import weatherAndAccess from './entries/weatherAndAccess.json';
import type { KnowledgeEntry } from './knowledgeEntry';

function assignTypicalMoveType(
  typicalMoveType: MoveType,
  subjects: KnowledgeEntry[][],
): KnowledgeEntry[] {
  return subjects.flat().map((entry) => ({ ...entry, typicalMoveType }));
}

export const KNOWLEDGE_ENTRIES: readonly KnowledgeEntry[] = [
  ...assignTypicalMoveType('apartment', [cleaning, deposits, housingChanges, leaseEnd, leaseStart]),
  ...assignTypicalMoveType('house', [
    appliances,
    closing,
    garageAndYard,
    homeOwnership,
    homeSelling,
    newHome,
  ]),
  ...assignTypicalMoveType('longDistance', [
    health,
    longDistance,
    moverClaims,
    moverContracts,
    moverDisputes,
    moverPricing,
    overseas,
    vehicles,
  ]),
  ...assignTypicalMoveType('downsizing', [decluttering, disposal, downsizing, seniors]),
  ...addressChanges,
  ...appAccount,
  ...appBoxes,
  ...appPlanning,
  ...children,
  ...choosingMovers,
  ...collegeLife,
  ...collegePacking,
  ...collegePlanning,
  ...costs,
  ...dormLiving,
  ...electronics,
  ...finances,
  ...furniture,
  ...homeCondition,
  ...homeServices,
  ...mail,
  ...militaryBenefits,
  ...militaryFamily,
  ...militaryHousing,
  ...militaryPackOut,
  ...militaryShipment,
  ...moverServices,
  ...movingDay,
  ...packingBelongings,
  ...packingDecor,
  ...packingFood,
  ...packingKitchen,
  ...packingMaterials,
  ...packingOrganization,
  ...packingPlan,
  ...packingSupplies,
  ...pets,
  ...plan,
  ...rentalTrucks,
  ...settlingIn,
  ...smallMoves,
  ...smallPetsAndPlants,
  ...specialtyItems,
  ...storage,
  ...transport,
  ...truckTrips,
  ...utilities,
  ...weatherAndAccess,
];
