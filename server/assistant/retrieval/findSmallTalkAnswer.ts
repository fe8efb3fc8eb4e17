import smallTalk from '../knowledge/smallTalk.json';

const FILLER_PHRASES =
  'there, boxturtle, turtle, so, very, really, much, a lot, again, please, that was, thats, oh, and';

function createAlternation(phrases: string): string {
  return `(?:${phrases.split(', ').join('|')})`;
}

const ANY_PHRASE = createAlternation(
  [FILLER_PHRASES, ...smallTalk.map(({ phrases }) => phrases)].join(', '),
);
const SMALL_TALK_PATTERN = new RegExp(`^(?:${ANY_PHRASE} ){1,8}$`);

/** Returns undefined unless `words` consist only of greetings, thanks and similar phrases. */
export function findSmallTalkAnswer(words: string[]): string | undefined {
  const text = `${words.join(' ')} `;
  if (!SMALL_TALK_PATTERN.test(text)) return undefined;
  return smallTalk.find(({ phrases }) => new RegExp(`\\b${createAlternation(phrases)} `).test(text))
    ?.answer;
}
