import { ROOM_COLORS, type Box, type Move, type Room } from '@boxturtle/domain';
import times from 'lodash/times';
import { buildBox, buildMove, buildRoom } from './recordBuilders';

const ROOM_NAMES =
  'Kitchen, Living room, Bedroom, Kids’ room, Bathroom, Office, Garage, Basement'.split(', ');

const ITEM_NOUNS = `coffee maker, mugs, plates, bowls, wine glasses, cutlery, skillet, stock pot,
  baking sheets, blender, toaster, kettle, rice cooker, spice jars, cutting board, colander, whisk,
  crêpe pan, tea towels, aprons, cookbooks, novels, atlas, photo albums, picture frames, vase,
  candles, cushions, curtains, rug, lamp, light bulbs, TV remote, HDMI cables, Wi-Fi router,
  speakers, headphones, records, board games, puzzles, playing cards, chess set, sheets, duvet,
  pillows, blankets, coats, scarves, gloves, t-shirts, jeans, sweaters, dresses, socks, boots,
  sandals, belts, hats, jewelry box, alarm clock, mirror, hangers, towels, bath mat, hair dryer,
  razor, first aid kit, soap, sunscreen, monitor, keyboard, printer, stapler, notebooks, pens,
  tax files, chargers, batteries, camera, tripod, drill, hammer, screwdrivers, nails, paint rollers,
  extension cord, flashlight, garden hose, flower pots, tent, sleeping bags, bike pump, helmet,
  skates, yoga mat, dumbbells, tennis rackets, fishing reel, teddy bear, dolls, train set, crayons,
  building blocks, piñata, ukulele, sewing kit, yarn, iron, ornaments, wreath, wrapping paper,
  dog leash, cat toys, umbrella, backpack, quilt, xylophone, zip ties`.split(/,\s+/);

const ITEM_ADJECTIVES = `red, blue, green, yellow, black, white, gray, striped, floral, small,
  large, tall, round, spare, old, new, vintage, antique, folding, travel, winter, summer, holiday,
  guest, everyday, wooden, steel, glass, ceramic, wool, cotton, leather, plastic, Grandma’s, Dad’s,
  kid’s, borrowed, favorite, handmade, outdoor`.split(/,\s+/);

const NOTE_PREFIXES = [
  'Heavy. Do not stack on the',
  'Open before the box with the',
  'Screws are taped to the',
  'Keep dry and upright, next to the',
];

const ITEMS_PER_BOX = 10;

export interface GeneratedBoxes {
  move: Move[];
  room: Room[];
  box: Box[];
}

/** Returns a function that selects a pseudo-random element; `seed` determines the sequence. */
export function createSampler(seed: number): <Value>(values: readonly Value[]) => Value {
  let state = seed;
  return (values) => {
    // The Park-Miller generator.
    state = (state * 48_271) % 2_147_483_647;
    const value = values[state % values.length];
    if (value === undefined) throw new RangeError('values must not be empty');
    return value;
  };
}

/** Returns a move with `boxCount` boxes of ten items each; every fourth box has notes. */
export function generateBoxes(boxCount: number, seed = 1): GeneratedBoxes {
  const sampleValue = createSampler(seed);
  const rooms = ROOM_NAMES.map((name, sortIndex) =>
    buildRoom({ name, sortIndex, roomType: 'other', color: ROOM_COLORS[sortIndex] }),
  );
  const boxes = times(boxCount, (index) =>
    buildBox({
      number: index + 1,
      roomId: sampleValue(rooms).id,
      items: times(
        ITEMS_PER_BOX,
        () => `${sampleValue(ITEM_ADJECTIVES)} ${sampleValue(ITEM_NOUNS)}`,
      ),
      fragile: index % 5 === 0,
      notes: index % 4 === 0 ? `${sampleValue(NOTE_PREFIXES)} ${sampleValue(ITEM_NOUNS)}.` : '',
    }),
  );
  return { move: [buildMove()], room: rooms, box: boxes };
}
