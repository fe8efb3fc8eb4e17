import isMatch from 'lodash/isMatch';
import { resolveHousehold, type Household, type Move, type MoveType } from '../moves';
import type { Cost, CostCategory, CostSuggestion } from './cost';

interface SuggestionRule {
  title: string;
  category: CostCategory;
  /** Matches the title of a cost that makes the suggestion redundant. */
  pattern: RegExp;
}

const RULES = {
  cleaning: { title: 'Move-out cleaning', category: 'other', pattern: /clean(ing|er)(?! suppl)/i },
  parking: { title: 'Parking permit', category: 'other', pattern: /parking\s+permit/i },
  rent: { title: 'Overlapping rent', category: 'other', pattern: /overlap|double\s+rent/i },
  deposit: { title: 'Security deposit', category: 'deposits', pattern: /^(new )?security\s+dep/i },
  petDeposit: { title: 'Pet deposit', category: 'deposits', pattern: /\bpet\s+deposit/i },
  elevator: { title: 'Elevator deposit', category: 'deposits', pattern: /elevator/i },
  utility: { title: 'Utility deposit', category: 'deposits', pattern: /utility\s+deposit/i },
  housing: { title: 'Housing deposit', category: 'deposits', pattern: /(housing|dorm)\s+dep/i },
  internet: { title: 'Internet setup', category: 'utilities', pattern: /internet|wi-?fi/i },
  tips: { title: 'Tips for the crew', category: 'tips', pattern: /\btips?\b/i },
  boxes: { title: 'Boxes and tape', category: 'supplies', pattern: /\bboxes\b/i },
  bedding: { title: 'Dorm bedding', category: 'supplies', pattern: /bedding/i },
  bins: { title: 'Bags and bins', category: 'supplies', pattern: /\bbins\b/i },
  tolls: { title: 'Tolls', category: 'travel', pattern: /\btolls?\b/i },
  fuel: { title: 'Fuel', category: 'travel', pattern: /\bfuel\b/i },
  hotels: { title: 'Travel and hotels', category: 'travel', pattern: /[hm]otel/i },
  lodging: { title: 'Temporary lodging', category: 'travel', pattern: /lodging/i },
  petTravel: { title: 'Pet travel', category: 'travel', pattern: /\bpet\s+travel/i },
  weighing: { title: 'Weight tickets', category: 'movers', pattern: /weight\s+ticket/i },
  registration: { title: 'Car registration', category: 'other', pattern: /(car|vehicle)\s+reg/i },
  locksmith: { title: 'Locksmith', category: 'other', pattern: /locksmith|rekey/i },
  junk: { title: 'Junk removal', category: 'other', pattern: /\bjunk\b|cleanout/i },
  storage: { title: 'Storage unit', category: 'other', pattern: /storage(\s+unit|$)/i },
  appraisal: { title: 'Appraisal', category: 'other', pattern: /apprais/i },
  curtains: { title: 'Blinds and curtains', category: 'other', pattern: /blinds|curtains/i },
  textbooks: { title: 'Textbooks', category: 'other', pattern: /textbook/i },
  meals: { title: 'Moving day meals', category: 'other', pattern: /\b(meals|lunch|pizza)\b/i },
} satisfies Record<string, SuggestionRule>;

type RuleKey = keyof typeof RULES;

/** In display order. */
const RULE_KEYS: Record<MoveType, RuleKey[]> = {
  apartment: [
    'deposit',
    'cleaning',
    'parking',
    'rent',
    'tips',
    'elevator',
    'petDeposit',
    'internet',
  ],
  house: [
    'cleaning',
    'rent',
    'locksmith',
    'parking',
    'tips',
    'junk',
    'utility',
    'curtains',
    'boxes',
  ],
  longDistance: [
    'tolls',
    'fuel',
    'hotels',
    'petTravel',
    'cleaning',
    'rent',
    'tips',
    'registration',
  ],
  college: ['housing', 'parking', 'bedding', 'bins', 'textbooks', 'tolls', 'hotels', 'meals'],
  downsizing: ['junk', 'storage', 'appraisal', 'cleaning', 'rent', 'parking', 'tips', 'internet'],
  military: ['weighing', 'lodging', 'tolls', 'fuel', 'petTravel', 'cleaning', 'deposit', 'utility'],
};

/** Every listed option must equal the move's resolved household option. */
const RULE_CONDITIONS: Partial<Record<RuleKey, Partial<Household>>> = {
  rent: { originTenure: 'rent' },
  deposit: { destinationTenure: 'rent' },
  locksmith: { destinationTenure: 'own' },
  petDeposit: { hasPets: true },
  petTravel: { hasPets: true },
  tips: { hiresMovers: true },
  registration: { hasVehicle: true },
};

/** Returns commonly forgotten costs that apply to `move` and are not among `costs`. */
export function listCostSuggestions(move: Move, costs: Cost[]): CostSuggestion[] {
  const household = resolveHousehold(move);
  return RULE_KEYS[move.moveType]
    .filter((key) => isMatch(household, RULE_CONDITIONS[key] ?? {}))
    .map((key) => RULES[key])
    .filter(({ pattern }) => !costs.some((cost) => pattern.test(cost.title)))
    .map(({ title, category }) => ({ title, category, refundable: category === 'deposits' }));
}
