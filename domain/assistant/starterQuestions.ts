import type { MoveType } from '../moves';

type MovePhase = 'planning' | 'preparing' | 'finalWeek' | 'movingDay' | 'afterMove';
type QuestionPair = readonly [string, string];

const COMMON_QUESTIONS: Record<MovePhase, QuestionPair> = {
  planning: ['What should I do this week?', 'What should I prioritize?'],
  preparing: ['What should I do this week?', 'Am I behind?'],
  finalWeek: ['What should I do this week?', 'What do I need for the first night?'],
  movingDay: ['What do I need to do today?', 'How do I lift heavy things safely?'],
  afterMove: ['What should I do this week?', 'What do I do with boxes after the move?'],
};

const MOVE_TYPE_QUESTIONS: Record<MoveType, Record<MovePhase, QuestionPair>> = {
  apartment: {
    planning: ['How much notice do I give my landlord?', 'When should I book movers?'],
    preparing: ['Do I need to reserve the elevator?', 'How many boxes do I need?'],
    finalWeek: ['How do I get my full deposit back?', 'Can I leave clothes in the dresser?'],
    movingDay: ['How much should I tip movers?', 'What should I check when I move into a rental?'],
    afterMove: ['When do I get my security deposit back?', 'What should I unpack first?'],
  },
  house: {
    planning: ['When should I book movers?', 'Should I move on the same day as closing?'],
    preparing: ['When should I set up utilities?', 'What stays with the house when I sell?'],
    finalWeek: ['What do I bring to closing?', 'How do I get the fridge ready to move?'],
    movingDay: ['How much should I tip movers?', 'What should I do first in my new home?'],
    afterMove: ['Should I change the locks?', 'What is a homestead exemption?'],
  },
  longDistance: {
    planning: ['How do I check that a mover is legit?', 'Should I ship my car or drive it?'],
    preparing: ['How long does long-distance delivery take?', 'What won’t movers take?'],
    finalWeek: ['How do I plan the drive to my new home?', 'What should go in my own car?'],
    movingDay: ['What is a bill of lading?', 'How much should I tip movers?'],
    afterMove: ['When do I need a new driver’s license?', 'What if the movers damaged something?'],
  },
  college: {
    planning: ['Which vaccines do I need for college?', 'Which meal plan should I pick?'],
    preparing: ['What should I bring to my dorm?', 'What isn’t allowed in dorms?'],
    finalWeek: [
      'How should I pack for college move-in?',
      'What documents should I bring to college?',
    ],
    movingDay: ['What happens on college move-in day?', 'How do I fit everything in a dorm room?'],
    afterMove: ['Can I change my meal plan?', 'How do I settle in at college?'],
  },
  downsizing: {
    planning: ['Where do I start with downsizing?', 'How does an estate sale work?'],
    preparing: ['How do I let go of sentimental things?', 'Where can I donate furniture?'],
    finalWeek: ['How do I get rid of big junk?', 'How do I pack fragile things?'],
    movingDay: ['How much should I tip movers?', 'What do I do while the movers work?'],
    afterMove: ['What should I unpack first?', 'Can I deduct things I donate?'],
  },
  military: {
    planning: ['Should I do a PPM or let the military move me?', 'What’s my PCS weight allowance?'],
    preparing: ['What counts as pro-gear?', 'Will the military pay for our hotel?'],
    finalWeek: ['How do I prepare for pack-out?', 'How do weight tickets work?'],
    movingDay: ['Do I tip military movers?', 'How do weight tickets work?'],
    afterMove: [
      'How do I file my travel voucher?',
      'How do I claim for damage on a military move?',
    ],
  },
};

function getMovePhase(daysLeft: number): MovePhase {
  if (daysLeft > 35) return 'planning';
  if (daysLeft > 7) return 'preparing';
  if (daysLeft > 0) return 'finalWeek';
  return daysLeft === 0 ? 'movingDay' : 'afterMove';
}

/** Returns four questions. `daysLeft` is negative after the moving date. */
export function getStarterQuestions(moveType: MoveType, daysLeft: number): string[] {
  const phase = getMovePhase(daysLeft);
  return [...COMMON_QUESTIONS[phase], ...MOVE_TYPE_QUESTIONS[moveType][phase]];
}
