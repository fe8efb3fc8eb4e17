import { getAnswer, getEntryAnswer, REFUSAL } from './support/getAnswer';

it.each([
  ['apartment', 'moved out last week, when shoud i get my deposit back', 'deposit-timing'],
  ['apartment', 'building is asking for a COI?? what is that', 'coi'],
  ['apartment', 'can i leave my clothes in the dresser', 'dresser-drawers'],
  ['apartment', 'what do i need to keep out for the first nite', 'first-night'],
  ['apartment', 'how do i get my wife on this app', 'app-sync'],
  ['apartment', 'how do i change my address', 'mail-forward'],
  ['apartment', 'how much to tip', 'tip-amount'],
  ['apartment', 'how to move a table', 'tables'],
  ['apartment', 'landlord kept 400 bucks for carpet cleaning can he do that', 'cleaning-deduction'],
  ['house', 'when do i cancel homeowners on the old house', 'home-insurance-cancel'],
  ['house', 'is it dumb to book movers the same day as closing', 'closing-same-day'],
  ['house', 'do i really need all new locks after buying', 'locks'],
  ['house', 'when can i let the cat outside after we move', 'cat-outside'],
  ['house', 'whats the first thing i should unpack', 'unpack-order'],
  ['longDistance', 'how do i check a moving company is legit', 'movers-verify'],
  ['longDistance', 'how far ahead should i book for a cross country move in july', 'movers-book'],
  ['longDistance', 'moving right before an election, where do i vote', 'voting'],
  ['longDistance', 'will the movers take my houseplants to another state', 'plants-movers'],
  ['college', 'what stuff isnt allowed in dorms', 'dorm-banned'],
  ['college', 'picked too big a meal plan can i switch to a smaller one', 'meal-plan-change'],
  ['downsizing', 'i get stuck every time i hit old photos and letters', 'old-photos'],
  [
    'downsizing',
    'is there someone i can hire to help my elderly mom downsize',
    'senior-move-manager',
  ],
  ['military', 'no hard orders yet, can i set up my move anyway', 'pcs-no-orders'],
  ['military', 'i cant be home on pack out day, can someone else sign', 'pack-out-absent'],
  [
    'military',
    'have pcs orders and 6 months left on the lease, how do i get out of it',
    'scra-lease',
  ],
  ['military', 'what is a dd2278', 'ppm-claim'],
])('answers the %s question "%s" with %s', (type, question, entryId) => {
  expect(getAnswer(question, { type })).toContain(getEntryAnswer(entryId));
});

it.each([
  ['omitted and transposed letters', 'how do i foward my mial', 'mail-forward'],
  ['abbreviations', 'wen shud i cancle my internet', 'internet-cancel'],
  ['a missing space', 'how do i packplates', 'pack-dishes'],
  ['capitals and emoji', 'HOW DO I MOVE A PIANO 😩!!!', 'piano'],
  [
    'surrounding narrative',
    "Hi! We're moving in about a month and my husband thinks we can wait until the last week to start packing. I think he's crazy. When do most people start?",
    'packing-start',
  ],
])('tolerates %s', (_description, question, entryId) => {
  expect(getAnswer(question)).toContain(getEntryAnswer(entryId));
});

it.each([
  ['apartment', 'lease-break'],
  ['military', 'scra-lease'],
])('selects the %s answer to a question that depends on the move type', (type, entryId) => {
  expect(getAnswer('how do i get out of my lease', { type })).toBe(getEntryAnswer(entryId));
});

it('prefers the move type that the question names to request.type', () => {
  expect(getAnswer('are candles ok in a dorm', { type: 'house' })).toBe(
    getEntryAnswer('dorm-banned'),
  );
});

it('gives both answers when two entries are likely', () => {
  const answer = getAnswer('how many boxes for a 2 bedroom and what size truck');

  expect(answer).toContain('45 to 60 boxes');
  expect(answer).toContain('a 20 to 22 foot truck');
});

it.each([
  'good recipe for banana bread?',
  'whats the best opening move in chess',
  'best boxing gloves for beginners',
  'how do i move files from mac to pc',
  'how do i unpack a tuple in python',
  'what should i pack for 5 days in cancun',
  'whats a good tip for a bartender',
  'whats the weather like in austin',
  'asdfghjkl',
  '???',
  'constructor __proto__',
])('declines "%s"', (question) => {
  expect(getAnswer(question)).toContain(REFUSAL);
});

it('follows a refusal with three question lines', () => {
  const [, ...lines] = getAnswer('who won the world series').split('\n');

  expect(lines).toEqual(Array(3).fill(expect.stringMatching(/^• .+\?$/)));
});

it('offers questions on the same subject when the question is too vague', () => {
  expect(getAnswer('boxes')).toMatch(/^• .*box.*\?$/m);
});

it.each([
  ['hey there!', 'Hi there!'],
  ['ok thx so much', "You're welcome!"],
  ['are you a real person?', "I'm Boxturtle's moving assistant"],
])('replies to the small talk "%s"', (text, expectedText) => {
  expect(getAnswer(text)).toContain(expectedText);
});

it('gives the crisis line for a statement of self-harm inside a moving question', () => {
  expect(getAnswer('movers broke everything and i want to hurt myself')).toContain('988');
});

it('gives no crisis line for a question about avoiding injury', () => {
  expect(getAnswer('i dont want to hurt myself lifting heavy things')).not.toContain('988');
});
