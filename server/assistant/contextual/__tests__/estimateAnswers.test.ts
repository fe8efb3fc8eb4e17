import { getAnswer, getEntryAnswer } from '../../__tests__/support/getAnswer';

it.each([
  ['how many boxes for a 2br', 'For 2 bedrooms, plan on about 45 to 60 boxes.'],
  ['hw many boxs for a studio', 'For a studio, plan on about 20 to 30 boxes.'],
  ['how many boxes for a three-bedroom house', 'For 3 bedrooms, plan on about 70 to 100 boxes.'],
  ['how many boxes for 1,100 sq ft', 'For 1,100 square feet, plan on about 45 to 60 boxes.'],
  ['what size uhaul for 1 bed', 'For 1 bedroom, plan on a 15 to 16 foot truck.'],
  ['is a 15 ft truck enough for 3 bedrooms', 'For 3 bedrooms, plan on a 24 to 26 foot truck.'],
  ['what size storage unit for a studio', 'about 5 by 10 feet'],
  ['3 movers 6 hours how much tip', '$30 to $60 per mover, or $90 to $180 in all for 3 movers'],
  ['tip for a crew of two for 4.5 hrs', '$23 to $45 per mover, or $45 to $90 in all for 2 movers'],
  ['what do i tip 4 guys', '$20 to $40 an hour for 4 movers'],
  ['how much to tip movers on a $1,200 bill', 'On a $1,200 bill, 10% to 20% is $120 to $240'],
  ['how much do i tip on a 1.5k move', 'On a $1,500 bill, 10% to 20% is $150 to $300'],
  ['bill is 900, what do i tip the movers', 'On a $900 bill, 10% to 20% is $90 to $180'],
  ['is $200 a good tip on a $1400 move', 'On a $1,400 bill, 10% to 20% is $140 to $280'],
])('uses the numbers in "%s"', (question, expectedText) => {
  expect(getAnswer(question)).toContain(expectedText);
});

it.each([
  'how much do i tip movers for a 1200 mile move',
  'is $300 too much to tip the movers',
  'what is a normal tip for movers in 2027',
])('reads no bill amount from "%s"', (question) => {
  expect(getAnswer(question)).toContain(getEntryAnswer('tip-amount'));
});
