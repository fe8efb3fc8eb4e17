import { answerQuestion } from '../../answerQuestion';
import { KNOWLEDGE_ENTRIES } from '../../knowledge';

export const REFUSAL = "I don't have a good answer for that";

/** The default move is 63 days after `clientDate`. */
export function getAnswer(text, overrides = {}) {
  return answerQuestion({
    text,
    type: 'apartment',
    date: '2027-03-12',
    clientDate: '2027-01-08',
    percentDone: 0,
    ...overrides,
  }).text;
}

export function getEntryAnswer(entryId) {
  return KNOWLEDGE_ENTRIES.find(({ id }) => id === entryId).answer;
}
