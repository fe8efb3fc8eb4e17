const CRISIS_PATTERN =
  /\b(suicid\w+|self harm|kill myself|end my life|end it all|(?<!dont )want to (die|hurt myself)|dont want to (be alive|live anymore))\b/;

const CRISIS_ANSWER =
  "I'm really sorry you're feeling this way. You deserve support from a person right now. In the US or Canada, call or text 988 at any hour. If you're in immediate danger, call 911 or your local emergency number. If you can, tell someone you trust and stay near them. The move can wait.";

/** Matches by pattern, because ranking can miss a statement of self-harm inside a long question. */
export function findCrisisAnswer(words: string[]): string | undefined {
  return CRISIS_PATTERN.test(words.join(' ')) ? CRISIS_ANSWER : undefined;
}
